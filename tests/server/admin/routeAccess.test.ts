import { registerOperator } from '@dev/client/control';
import { adminRoutes } from '@functions/admin/adminRoutes';

import { createMember } from '../../support/builders/members';
import { createLogin, createShopOperator } from '../../support/builders/operators';
import { callAsTown, createShop } from '../../support/builders/town';
import {
  createRouteExample,
  getRouteName,
  routeNames,
  sendRouteRequest,
} from '../../support/routeExamples';

/** The routes that a shop operator may use, with the status for another shop's operator. */
const SHOP_ROUTE_STATUSES = {
  'GET /v1/me': 200,
  'GET /v1/shops/:id/poster': 403,
  'GET /v1/shops/:id/credits': 403,
  'GET /v1/shops/:id/payments': 403,
  'GET /v1/shops/:id/settlement': 403,
  'GET /v1/notices': 403,
  'POST /v1/notices': 403,
  'GET /v1/notices/:id': 403,
  'PATCH /v1/notices/:id': 403,
  'POST /v1/notices/:id/deactivate': 403,
  'POST /v1/credits': 403,
  // A 403 would confirm that the transaction exists.
  'POST /v1/credits/:transactionNumber/reversal': 404,
  'GET /v1/payments/:transactionNumber': 404,
  'POST /v1/payments/:transactionNumber/refunds': 404,
};

async function createRemovedOperator() {
  const operator = await registerOperator(createLogin(), 'town');
  await callAsTown('POST', `/v1/operators/${operator.uid}/deactivate`);
  return operator;
}

it('opens only the listed routes to shop operators', () => {
  const shopRoutes = adminRoutes.filter((route) => route.roles.includes('shop'));

  expect(shopRoutes.map(getRouteName).sort()).toEqual(Object.keys(SHOP_ROUTE_STATUSES).sort());
});

it.each(routeNames)('%s refuses callers without the right', async (routeName) => {
  const request = await createRouteExample(routeName, await createShop());
  const getStatus = async (caller) => (await sendRouteRequest(caller, routeName, request)).status;

  expect({
    noToken: await getStatus(null),
    member: await getStatus(await createMember()),
    otherShopOperator: await getStatus(await createShopOperator(await createShop())),
    removedOperator: await getStatus(await createRemovedOperator()),
  }).toEqual({
    noToken: 401,
    member: 403,
    otherShopOperator: SHOP_ROUTE_STATUSES[routeName] ?? 403,
    removedOperator: 403,
  });
});

it.each(Object.keys(SHOP_ROUTE_STATUSES))(
  "%s serves the shop's own operator",
  async (routeName) => {
    const shop = await createShop();
    const request = await createRouteExample(routeName, shop);

    const { status } = await sendRouteRequest(await createShopOperator(shop), routeName, request);

    expect([200, 201]).toContain(status);
  },
);
