import { NOTICE_LINK_PREFIX } from '@contract/notices';
import { PAYMENT_LINK_PREFIX } from '@contract/payments';

import type { RootStackParamList } from './routes';

type LinkedRouteName = 'PaymentAmount' | 'NoticeDetail' | 'History';

export type LinkedRoute = {
  [Name in LinkedRouteName]: { name: Name; params: RootStackParamList[Name] };
}[LinkedRouteName];

const HISTORY_LINK = 'machikagi://history';

/** The route that `url` opens, or null. The server checks the token or id, and says what is wrong. */
export function parseLink(url: string): LinkedRoute | null {
  if (url.startsWith(PAYMENT_LINK_PREFIX)) {
    return { name: 'PaymentAmount', params: { qrToken: url.slice(PAYMENT_LINK_PREFIX.length) } };
  }
  if (url.startsWith(NOTICE_LINK_PREFIX)) {
    return { name: 'NoticeDetail', params: { noticeId: url.slice(NOTICE_LINK_PREFIX.length) } };
  }
  return url === HISTORY_LINK ? { name: 'History', params: undefined } : null;
}
