import { HISTORY_LINK, NOTICE_LINK_PREFIX, PAYMENT_LINK_PREFIX } from '@contract/links';

import type { RootStackParamList } from './routes';

type LinkedRouteName = 'PaymentAmount' | 'NoticeDetail' | 'History';

export type LinkedRoute = {
  [Name in LinkedRouteName]: { name: Name; params: RootStackParamList[Name] };
}[LinkedRouteName];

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
