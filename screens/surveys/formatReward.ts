import type { Translate } from '@/translations/translate';
import { formatPoints } from '@/utils/formatNumber';

export function formatReward(rewardPoints: number, t: Translate): string {
  return rewardPoints > 0 ? formatPoints(rewardPoints) : t('surveys.noPoints');
}
