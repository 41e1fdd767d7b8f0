import type { ReactElement } from 'react';

import { useTranslation } from '@/hooks/useTranslation';
import { DAILY_ADVERT_LIMIT } from '@contract/quests';

import AdvertQuestCard from './AdvertQuestCard';
import type { Quests } from './useQuestsQuery';

type VideoQuestCardProps = { quests: Quests };

export default function VideoQuestCard({ quests }: VideoQuestCardProps): ReactElement {
  const { t } = useTranslation();
  const keyCount = quests.advertKeyCounts.video;

  return (
    <AdvertQuestCard
      quest="video"
      quests={quests}
      status={t('quests.video.progress', { keyCount, limit: DAILY_ADVERT_LIMIT })}
      unlockedCount={keyCount + 1}
      getSlotTexts={(index, state) => {
        const name = t('quests.video.slotName', { number: index + 1 });
        return { name, label: state === 'locked' ? name : t(`quests.video.${state}`) };
      }}
    />
  );
}
