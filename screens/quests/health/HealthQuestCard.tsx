import type { ReactElement } from 'react';

import { useTranslation } from '@/hooks/useTranslation';
import { formatNumber } from '@/utils/formatNumber';
import { countMetThresholds, STEP_THRESHOLDS } from '@contract/quests';

import AdvertQuestCard from '../AdvertQuestCard';
import type { Quests } from '../useQuestsQuery';
import StepStatus from './StepStatus';
import { useSteps } from './useSteps';

type HealthQuestCardProps = { quests: Quests };

export default function HealthQuestCard({ quests }: HealthQuestCardProps): ReactElement {
  const { t } = useTranslation();
  const stepState = useSteps(quests);

  const formatSteps = (count: number) =>
    t('quests.health.stepCount', { count, steps: formatNumber(count) });

  return (
    <AdvertQuestCard
      quest="health"
      quests={quests}
      status={formatSteps(stepState.steps)}
      unlockedCount={countMetThresholds(stepState.steps)}
      getSlotTexts={(index) => {
        const name = formatSteps(STEP_THRESHOLDS[index] ?? 0);
        return { name, label: name };
      }}
    >
      <StepStatus {...stepState} />
    </AdvertQuestCard>
  );
}
