const idempotencyKey = 'sample-key';
const id = 'sample-id';
const qrToken = '123456789012';
const code = '123456';

/** A well-formed request for every callable that needs a session. */
export const SAMPLE_REQUESTS = {
  claimAdvertKey: { advertPlaybackId: id },
  createCheckIn: { spotId: id, lat: 36, lng: 137, accuracyM: 10, idempotencyKey },
  createExchange: { itemId: id, pricePoints: 100, idempotencyKey },
  createPayment: { shopId: id, qrToken, amount: 100, idempotencyKey },
  deleteAccount: {},
  endSession: {},
  getAccount: {},
  getHome: {},
  getNotificationSettings: {},
  getOrder: { orderId: id },
  getQuests: {},
  getShopByQrToken: { qrToken },
  getSurvey: { surveyId: id },
  getTreasureBox: {},
  listExchangeItems: {},
  listHistory: {},
  listNotices: {},
  listOrders: {},
  listShops: {},
  listSurveys: {},
  markAllNoticesRead: {},
  openNotice: { noticeId: id },
  openTreasureBox: { idempotencyKey },
  registerDevice: { pushToken: 'sample-token', platform: 'ios' },
  reportSteps: { localDate: '2027-03-01', steps: 100 },
  resolvePendingRequest: { idempotencyKey },
  smsDisable: { code },
  smsStart: { purpose: 'disable' },
  smsVerify: { purpose: 'enable', code, idempotencyKey },
  startAdvertPlayback: { quest: 'video' },
  submitSurvey: { surveyId: id, revision: 'sample', answers: [], idempotencyKey },
  updateNotificationSetting: { category: 'town', isEnabled: false },
};
