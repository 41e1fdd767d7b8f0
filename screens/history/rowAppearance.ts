import type { ArtworkName } from '@/components/Artwork';
import type { Translate } from '@/translations/translate';
import { formatNumber, formatPoints, formatSignedNumber } from '@/utils/formatNumber';
import type { Currency, HistoryRow, RowType } from '@contract/ledger';

export const ROW_ARTWORK: Record<RowType, ArtworkName> = {
  purchase_earn: 'coin',
  event_earn: 'quest',
  survey: 'survey',
  lottery_win: 'treasureBox',
  payment: 'shop',
  exchange: 'gift',
  support: 'heart',
  goods: 'gift',
  refund: 'receipt',
  video: 'video',
  health: 'shoe',
  town: 'location',
  lottery_spend: 'treasureBox',
  adjustment: 'receipt',
};

/** `1,280 P` or `3 keys` */
export function formatBalance(balance: number, currency: Currency, t: Translate): string {
  if (currency === 'points') return formatPoints(balance);
  return t('history.keyAmount', { count: balance, amount: formatNumber(balance) });
}

/** `−1,280 P` or `+1 key` */
export function formatRowAmount({ amount, currency }: HistoryRow, t: Translate): string {
  const signedAmount = formatSignedNumber(amount);
  if (currency === 'points') return `${signedAmount} P`;
  return t('history.keyAmount', { count: Math.abs(amount), amount: signedAmount });
}
