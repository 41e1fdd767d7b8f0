import { registerOperator } from '@dev/client/control';

import { createLogin } from '../../support/builders/operators';
import { callAsTown, createShop } from '../../support/builders/town';
import { createRouteExample, routeNames, sendRouteRequest } from '../../support/routeExamples';

// The search is a POST only to keep its input out of request logs.
const readRouteNames = routeNames.filter(
  (name) => name.startsWith('GET') || name === 'POST /v1/members/search',
);
const writeRouteNames = routeNames.filter((name) => !readRouteNames.includes(name));

/** Uses a new operator, whose entries can only come from this request. */
async function listActionsAfterRequest(routeName) {
  const request = await createRouteExample(routeName, await createShop());
  const operator = await registerOperator(createLogin(), 'town');
  const { status, text } = await sendRouteRequest(operator, routeName, request);
  if (status >= 300) throw new Error(`The example failed with status=${status}: ${text}`);
  const { records } = await callAsTown('GET', `/v1/audit-log?operatorId=${operator.uid}`);
  return records.map((entry) => entry.action);
}

it.each(writeRouteNames)('%s leaves one audit entry', async (routeName) => {
  expect(await listActionsAfterRequest(routeName)).toEqual([routeName]);
});

it.each(readRouteNames)('%s leaves no audit entry', async (routeName) => {
  expect(await listActionsAfterRequest(routeName)).toEqual([]);
});
