import type { CallableName } from '@contract/callables';

import { deleteAccount } from './account/deleteAccount';
import { getAccount } from './account/getAccount';
import type { Handler } from './core/callContext';
import { createExchange } from './exchange/createExchange';
import { getOrder } from './exchange/getOrder';
import { listExchangeItems } from './exchange/listExchangeItems';
import { listOrders } from './exchange/listOrders';
import { getHome } from './home/getHome';
import { listHistory } from './ledger/listHistory';
import { resolvePendingRequest } from './ledger/resolvePendingRequest';
import { getTreasureBox } from './lottery/getTreasureBox';
import { openTreasureBox } from './lottery/openTreasureBox';
import { listNotices } from './notices/listNotices';
import { markAllNoticesRead } from './notices/markAllNoticesRead';
import { openNotice } from './notices/openNotice';
import { createPayment } from './payments/createPayment';
import { getShopByQrToken } from './payments/getShopByQrToken';
import { getNotificationSettings } from './push/getNotificationSettings';
import { registerDevice } from './push/registerDevice';
import { updateNotificationSetting } from './push/updateNotificationSetting';
import { claimAdvertKey } from './quests/claimAdvertKey';
import { createCheckIn } from './quests/createCheckIn';
import { getQuests } from './quests/getQuests';
import { reportSteps } from './quests/reportSteps';
import { startAdvertPlayback } from './quests/startAdvertPlayback';
import { endSession } from './sessions/endSession';
import { startSession } from './sessions/startSession';
import { listShops } from './shops/listShops';
import { smsDisable } from './sms/smsDisable';
import { smsStart } from './sms/smsStart';
import { smsVerify } from './sms/smsVerify';
import { getSurvey } from './surveys/getSurvey';
import { listSurveys } from './surveys/listSurveys';
import { submitSurvey } from './surveys/submitSurvey';

export type MemberCallableName = Exclude<CallableName, 'getTown'>;

/** The handler of every callable that needs an ID token. */
export const memberHandlers: { [Name in MemberCallableName]: Handler<Name> } = {
  deleteAccount,
  getAccount,
  createExchange,
  getOrder,
  listExchangeItems,
  listOrders,
  getHome,
  listHistory,
  resolvePendingRequest,
  getTreasureBox,
  openTreasureBox,
  listNotices,
  markAllNoticesRead,
  openNotice,
  createPayment,
  getShopByQrToken,
  getNotificationSettings,
  registerDevice,
  updateNotificationSetting,
  claimAdvertKey,
  createCheckIn,
  getQuests,
  reportSteps,
  startAdvertPlayback,
  endSession,
  startSession,
  listShops,
  smsDisable,
  smsStart,
  smsVerify,
  getSurvey,
  listSurveys,
  submitSurvey,
};
