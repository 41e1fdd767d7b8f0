import type { Translate } from '@/translations/translate';
import { formatNumber } from '@/utils/formatNumber';
import { STEP_THRESHOLDS } from '@contract/quests';

export function getNextKeyText(steps: number, t: Translate): string {
  const nextThreshold = STEP_THRESHOLDS.find((threshold) => steps < threshold);
  if (nextThreshold === undefined) return t('quests.health.goalReached');
  return t('quests.health.nextKey', { steps: formatNumber(nextThreshold - steps) });
}
