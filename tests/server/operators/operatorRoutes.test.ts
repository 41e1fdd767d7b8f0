import { callAdmin } from '@dev/client/admin';
import { signInWithPassword } from '@dev/client/auth';
import { registerOperator } from '@dev/client/control';
import { auth } from '@functions/database/firestore';

import { createMember } from '../../support/builders/members';
import { createLogin, createShopOperator, getTownOperator } from '../../support/builders/operators';
import { callAsTown, createShop } from '../../support/builders/town';

let shop;

function createOperator(fields) {
  return callAsTown('POST', '/v1/operators', { ...createLogin(), ...fields });
}

function deactivateOperator(caller, operator) {
  return callAdmin(caller, 'POST', `/v1/operators/${operator.uid}/deactivate`);
}

beforeEach(async () => {
  shop = await createShop({ name: 'Sakura Sweets' });
});

it('creates a shop operator who can sign in and see their shops', async () => {
  const login = createLogin();

  await createOperator({ ...login, role: 'shop', shopIds: [shop.id] });

  expect(await callAdmin(await signInWithPassword(login), 'GET', '/v1/me')).toMatchObject({
    email: login.email,
    role: 'shop',
    shops: [{ id: shop.id, name: 'Sakura Sweets' }],
  });
});

it('lists the operators', async () => {
  await createShopOperator(shop);

  const { records } = await callAsTown('GET', '/v1/operators');

  expect(records).toMatchObject([{ role: 'shop' }, { role: 'town' }]);
});

it("rejects a member's e-mail address", async () => {
  const { email } = await createMember();

  await expect(createOperator({ email, role: 'town' })).rejects.toMatchObject({
    status: 409,
    reason: 'operator_email_in_use',
    field: 'email',
  });
});

it('rejects a shop operator without a shop', async () => {
  await expect(createOperator({ role: 'shop' })).rejects.toMatchObject({
    reason: 'operator_shops_mismatch',
  });
});

it('rejects a town operator with a shop', async () => {
  await expect(createOperator({ role: 'town', shopIds: [shop.id] })).rejects.toMatchObject({
    reason: 'operator_shops_mismatch',
  });
});

it('rejects a shop that does not exist', async () => {
  await expect(createOperator({ role: 'shop', shopIds: ['missing'] })).rejects.toMatchObject({
    status: 404,
    field: 'shopIds',
  });
});

it('keeps the password out of the audit log', async () => {
  const { id } = await createOperator({ role: 'town' });
  await callAsTown('POST', `/v1/operators/${id}/password`, { password: 'another-password' });

  const { records } = await callAsTown('GET', `/v1/audit-log?targetId=${id}`);

  expect(records.map((entry) => entry.details)).toEqual([{}, { role: 'town', shopIds: [] }]);
});

it("withdraws a shop from an operator's existing token", async () => {
  const operator = await createShopOperator(shop);
  const shopIds = [(await createShop()).id];

  await callAsTown('PATCH', `/v1/operators/${operator.uid}`, { shopIds });

  await expect(callAdmin(operator, 'GET', `/v1/shops/${shop.id}/payments`)).rejects.toMatchObject({
    reason: 'shop_forbidden',
  });
});

it('reactivates an operator', async () => {
  const operator = await createShopOperator(shop);
  await deactivateOperator(await getTownOperator(), operator);

  await callAsTown('PATCH', `/v1/operators/${operator.uid}`, { active: true });

  expect((await callAdmin(operator, 'GET', '/v1/me')).active).toBe(true);
});

it('sets a new password', async () => {
  const { uid, email } = await createShopOperator(shop);
  const password = 'another-password';

  await callAsTown('POST', `/v1/operators/${uid}/password`, { password });

  expect((await signInWithPassword({ email, password })).uid).toBe(uid);
});

it('cannot set the password of an operator whose sign-in was deleted', async () => {
  const { uid } = await createShopOperator(shop);
  await auth.deleteUser(uid);

  await expect(
    callAsTown('POST', `/v1/operators/${uid}/password`, { password: 'another-password' }),
  ).rejects.toMatchObject({ status: 404 });
});

it("cannot set a member's password", async () => {
  const path = `/v1/operators/${(await createMember()).uid}/password`;

  await expect(callAsTown('POST', path, { password: 'another-password' })).rejects.toMatchObject({
    status: 404,
  });
});

describe('the last active town operator', () => {
  it('cannot be deactivated', async () => {
    const operator = await getTownOperator();
    await deactivateOperator(operator, await registerOperator(createLogin(), 'town'));

    await expect(deactivateOperator(operator, operator)).rejects.toMatchObject({
      reason: 'last_town_operator',
    });
  });

  it('cannot become a shop operator', async () => {
    const path = `/v1/operators/${(await getTownOperator()).uid}`;

    await expect(
      callAsTown('PATCH', path, { role: 'shop', shopIds: [shop.id] }),
    ).rejects.toMatchObject({ reason: 'last_town_operator' });
  });

  it('remains when two deactivate each other at once', async () => {
    const first = await getTownOperator();
    const second = await registerOperator(createLogin(), 'town');

    const outcomes = await Promise.allSettled([
      deactivateOperator(first, second),
      deactivateOperator(second, first),
    ]);

    expect(outcomes.map((outcome) => outcome.status).sort()).toEqual(['fulfilled', 'rejected']);
  });
});
