import type { Currency, RowType } from '@contract/ledger';

/** Each filter is a chip, and selects these row types. */
export const FILTER_ROW_TYPES = {
  payment: ['payment'],
  purchase: ['purchase_earn'],
  event: ['event_earn'],
  survey: ['survey'],
  treasureBox: ['lottery_win', 'lottery_spend'],
  exchange: ['exchange', 'goods'],
  support: ['support'],
  refund: ['refund'],
  adjustment: ['adjustment'],
  video: ['video'],
  health: ['health'],
  town: ['town'],
} satisfies Record<string, RowType[]>;

export type HistoryFilter = keyof typeof FILTER_ROW_TYPES;

export const FILTERS_BY_CURRENCY: Record<Currency, HistoryFilter[]> = {
  points: [
    'payment',
    'purchase',
    'event',
    'survey',
    'treasureBox',
    'exchange',
    'support',
    'refund',
    'adjustment',
  ],
  keys: ['video', 'health', 'town', 'treasureBox', 'adjustment'],
};
