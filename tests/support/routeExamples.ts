import { getAdminUrl } from '@dev/client/admin';
import { getAuthorizationHeader } from '@dev/client/http';
import { payShop } from '@dev/client/members';
import { adminRoutes } from '@functions/admin/adminRoutes';
import { auth } from '@functions/database/firestore';

import { createExchangeItem, exchangePoints } from './builders/exchange';
import { creditPurchase } from './builders/finance';
import { createMember } from './builders/members';
import { createNotice } from './builders/notices';
import { createLogin, createShopOperator, getTownOperator } from './builders/operators';
import { createAdvert, createSpot } from './builders/quests';
import { createSurvey, QUESTIONS } from './builders/surveys';
import { createEvent } from './builders/town';

const reason = 'Requested at the counter';
const position = { lat: 36.3, lng: 137.9 };
const instant = '2099-04-01T09:00:00+09:00';
const imageUrl = 'https://media.example.jp/photo.jpg';
const page = { limit: 10 };
const period = { from: '2027-01-01', to: '2099-12-31' };
const noticeFields = { title: 'Sale', body: 'On Sunday', imageUrl, publishedAt: instant };
const importCsv = 'id,name,address,lat,lng,hours\r\n,Clock Tower,1-2 Honmachi,36.3,137.9,9-17';

async function createCredit(shop) {
  return creditPurchase(await getTownOperator(), await createMember(), shop, 1_000);
}

async function createPayment(shop) {
  return (await payShop(await createMember({ points: 500 }), shop, 300)).receipt;
}

async function createOrder() {
  const member = await createMember({ points: 500 });
  return (await exchangePoints(member, await createExchangeItem())).order;
}

async function createOperatorRecord(shop) {
  return { id: (await createShopOperator(shop)).uid };
}

async function createMemberWithoutSignIn() {
  const member = await createMember();
  await auth.deleteUser(member.uid);
  return member;
}

/** `createTarget` returns the record whose fields fill the parameters of the path. */
function createTargetExample(createTarget, request = {}) {
  return async (shop) => ({ params: await createTarget(shop), ...request });
}

function createShopExample(request) {
  return createTargetExample((shop) => shop, request);
}

function createMemberExample(request) {
  return createTargetExample(() => createMember(), request);
}

function createContentExamples(path, createTarget, fields, creationFields = {}) {
  return {
    [`GET ${path}`]: () => ({ query: page }),
    [`POST ${path}`]: () => ({ body: { ...fields, ...creationFields } }),
    [`GET ${path}/:id`]: createTargetExample(createTarget),
    [`PATCH ${path}/:id`]: createTargetExample(createTarget, { body: fields }),
    [`POST ${path}/:id/deactivate`]: createTargetExample(createTarget),
  };
}

/** One request per route that succeeds for the town. Whatever belongs to a shop belongs to `shop`. */
// prettier-ignore
const examples = {
  ...createContentExamples('/v1/shops', (shop) => shop, { name: 'Books', genre: 'other', area: 'Honmachi', address: '1-2', hours: '9-17', ...position }),
  ...createContentExamples('/v1/spots', () => createSpot(), { name: 'Park', radiusM: 100, ...position }),
  ...createContentExamples('/v1/events', () => createEvent(), { name: 'Drill', kind: 'event', rewardPoints: 50, startsAt: instant, venue: 'Hall' }),
  ...createContentExamples('/v1/adverts', () => createAdvert(), { sponsorName: 'Books', videoUrl: 'https://media.example.jp/a.mp4', durationSeconds: 15 }),
  ...createContentExamples('/v1/surveys', () => createSurvey(), { title: 'Buses', rewardPoints: 5, opensAt: '2027-01-01T00:00:00Z', closesAt: instant, questions: QUESTIONS }),
  ...createContentExamples('/v1/exchange-items', () => createExchangeItem(), { name: 'Mug', pricePoints: 100, imageUrl }, { kind: 'goods', stock: 5 }),
  ...createContentExamples('/v1/notices', (shop) => createNotice({ shopId: shop.id }), noticeFields),
  'GET /v1/notices': (shop) => ({ query: { ...page, shopId: shop.id } }),
  'POST /v1/notices': (shop) => ({ body: { ...noticeFields, shopId: shop.id } }),
  'POST /v1/events/:id/notice': createTargetExample(() => createEvent(), { body: noticeFields }),

  'POST /v1/shops/import': () => ({ query: { dryRun: false }, file: importCsv }),
  'POST /v1/spots/import': () => ({ query: { dryRun: false }, file: importCsv }),
  'GET /v1/posters': () => ({}),
  'GET /v1/shops/:id/poster': createShopExample(),
  'POST /v1/shops/:id/replace-qr-token': createShopExample({ body: { reason } }),

  'GET /v1/settings': () => ({}),
  'PATCH /v1/settings': () => ({ body: { name: 'Town', mapCenter: position, contactEmail: 'office@example.jp', termsUrl: 'https://example.jp/terms', yenPerPoint: 200, smsCountries: ['JP'] } }),
  'GET /v1/quests': () => ({}),
  'PATCH /v1/quests': () => ({ body: { video: false } }),
  'GET /v1/prizes': () => ({}),
  'PUT /v1/prizes': () => ({ body: { prizes: [{ points: 10, weight: 1 }, { points: 0, weight: 9 }] } }),

  'PUT /v1/exchange-items/:id/stock': createTargetExample(() => createExchangeItem({ stock: 5 }), { body: { expectedStock: 5, stock: 5 } }),
  'GET /v1/orders': () => ({ query: { ...page, status: 'awaiting_pickup' } }),
  'GET /v1/orders/:pickupCode': createTargetExample(createOrder),
  'POST /v1/orders/:pickupCode/handover': createTargetExample(createOrder),

  'POST /v1/credits': async (shop) => ({ body: { type: 'purchase_earn', memberNumber: (await createMember()).memberNumber, shopId: shop.id, purchaseYen: 1_000 } }),
  'POST /v1/events/:id/credits': async () => ({ params: await createEvent(), file: `memberNumber\r\n${(await createMember()).memberNumber}` }),
  'GET /v1/shops/:id/credits': createShopExample({ query: { ...page, date: '2027-03-01' } }),
  'POST /v1/credits/:transactionNumber/reversal': createTargetExample(createCredit, { body: { reason } }),
  'POST /v1/credits/:transactionNumber/adjustments': createTargetExample(createCredit, { body: { amount: 1, reason } }),
  'GET /v1/shops/:id/payments': createShopExample({ query: { ...page, date: '2027-03-01' } }),
  'GET /v1/payments/:transactionNumber': createTargetExample(createPayment),
  'POST /v1/payments/:transactionNumber/refunds': createTargetExample(createPayment, { body: { amount: 1, reason } }),

  'GET /v1/settlements': () => ({ query: { month: '2027-03', format: 'csv' } }),
  'GET /v1/shops/:id/settlement': createShopExample({ query: { month: '2027-03', format: 'json' } }),
  'GET /v1/reports/points': () => ({ query: { ...period, format: 'csv' } }),
  'GET /v1/reports/donations': () => ({ query: { ...period, format: 'csv' } }),
  'GET /v1/reports/open-orders': () => ({ query: { format: 'csv' } }),
  'GET /v1/reports/surveys/:id': createTargetExample(() => createSurvey(), { query: { format: 'csv' } }),
  'GET /v1/reports/reconciliation': () => ({}),
  'GET /v1/audit-log': (shop) => ({ query: { ...page, ...period, targetId: shop.id } }),

  'POST /v1/members/search': () => ({ body: { phoneNumber: '090-1234-5678' } }),
  'GET /v1/members/:memberNumber': createMemberExample(),
  'GET /v1/members/:memberNumber/history': createMemberExample({ query: page }),
  'POST /v1/members/:memberNumber/freeze': createMemberExample({ body: { reason } }),
  'POST /v1/members/:memberNumber/unfreeze': createMemberExample({ body: { reason } }),
  'POST /v1/members/:memberNumber/end-session': createMemberExample({ body: { reason } }),
  'POST /v1/members/:memberNumber/disable-two-step': createMemberExample({ body: { reason } }),
  'POST /v1/members/:memberNumber/correct-email': createMemberExample({ body: { reason, email: 'corrected@example.jp' } }),
  'POST /v1/members/:memberNumber/restore-sign-in': createTargetExample(createMemberWithoutSignIn, { body: { reason, email: 'restored@example.jp' } }),

  'GET /v1/me': () => ({}),
  ...createContentExamples('/v1/operators', createOperatorRecord, {}),
  'POST /v1/operators': (shop) => ({ body: { ...createLogin(), role: 'shop', shopIds: [shop.id] } }),
  'PATCH /v1/operators/:id': async (shop) => ({ params: await createOperatorRecord(shop), body: { role: 'shop', shopIds: [shop.id], active: true } }),
  'POST /v1/operators/:id/password': createTargetExample(createOperatorRecord, { body: { password: 'another-password' } }),
};

export function getRouteName(route) {
  return `${route.method.toUpperCase()} ${route.path}`;
}

/** Comes from the server's own table, so a test over these names cannot miss a new route. */
export const routeNames = adminRoutes.map(getRouteName);

export async function createRouteExample(routeName, shop) {
  if (!examples[routeName]) throw new Error(`Add "${routeName}" to routeExamples.ts`);
  const { params: target, ...request } = await examples[routeName](shop);
  const parameterNames = routeName.match(/(?<=:)\w+/g) ?? [];
  const params = Object.fromEntries(parameterNames.map((name) => [name, target[name]]));
  return { params, ...request };
}

/** Resolves with the status and the text of the response, whatever they are. */
export async function sendRouteRequest(caller, routeName, { params, query, body, file }) {
  const [method, pathPattern] = routeName.split(' ');
  const path = pathPattern.replace(/:(\w+)/g, (_, name) =>
    encodeURIComponent(String(params?.[name]).toWellFormed()),
  );
  const response = await fetch(getAdminUrl(`${path}?${new URLSearchParams(query)}`), {
    method,
    headers: {
      ...getAuthorizationHeader(caller),
      'Content-Type': file === undefined ? 'application/json' : 'application/octet-stream',
      'Idempotency-Key': crypto.randomUUID(),
    },
    body: file ?? JSON.stringify(body),
  });
  return { status: response.status, text: await response.text() };
}
