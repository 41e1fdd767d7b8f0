import type { RefusalDefinitions } from '@contract/definitions';

export const exchangeAdminRefusals = {
  order_not_awaiting_pickup: {
    code: 'aborted',
    ja: 'この注文は受け渡し済み、または寄付です。',
    en: 'This order has already been handed over, or is a donation.',
  },
  stock_changed: {
    code: 'aborted',
    ja: '在庫は現在 %{stock} です。確かめてから、もう一度指定してください。',
    en: 'The stock is now %{stock}. Check it and send the request again.',
  },
  too_many_items: {
    code: 'failed-precondition',
    ja: '同時に掲載できる品は%{limit}件までです。',
    en: 'At most %{limit} items can be active at once.',
  },
} satisfies RefusalDefinitions;
