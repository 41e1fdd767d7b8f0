import type { CallableName } from '@contract/callables';

import { accountHandlers } from './account/accountHandlers';
import type { Handler } from './core/callContext';
import { exchangeHandlers } from './exchange/exchangeHandlers';
import { getHome } from './home/getHome';
import { listHistory } from './ledger/listHistory';
import { resolvePendingRequest } from './ledger/resolvePendingRequest';
import { lotteryHandlers } from './lottery/lotteryHandlers';
import { noticeHandlers } from './notices/noticeHandlers';
import { createPayment } from './payments/createPayment';
import { getShopByQrToken } from './payments/getShopByQrToken';
import { pushHandlers } from './push/pushHandlers';
import { questHandlers } from './quests/questHandlers';
import { endSession } from './sessions/endSession';
import { startSession } from './sessions/startSession';
import { listShops } from './shops/listShops';
import { smsHandlers } from './sms/smsHandlers';
import { surveyHandlers } from './surveys/surveyHandlers';

export type MemberCallableName = Exclude<CallableName, 'getTown'>;

/** The handler of every callable that needs an ID token. */
export const memberHandlers: { [Name in MemberCallableName]: Handler<Name> } = {
  getHome,
  listHistory,
  resolvePendingRequest,
  createPayment,
  getShopByQrToken,
  endSession,
  startSession,
  listShops,
  ...accountHandlers,
  ...exchangeHandlers,
  ...lotteryHandlers,
  ...noticeHandlers,
  ...pushHandlers,
  ...questHandlers,
  ...smsHandlers,
  ...surveyHandlers,
};
