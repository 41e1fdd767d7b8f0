import { callAdmin, getAdminUrl } from '@dev/client/admin';
import { registerOperator } from '@dev/client/control';
import { getAuthorizationHeader } from '@dev/client/http';
import { auth } from '@functions/database/firestore';
import { AuthClientErrorCode, FirebaseAuthError } from 'firebase-admin/auth';

import { createLogin } from '../../support/builders/operators';
import { hideLoggedErrors } from '../errorLog';

const createOperator = () => registerOperator(createLogin(), 'town');

const getMe = (operator) => callAdmin(operator, 'GET', '/v1/me');

afterEach(() => jest.restoreAllMocks());

it('answers 401 to a malformed token', async () => {
  await expect(getMe({ idToken: 'not-a-token' })).rejects.toMatchObject({ status: 401 });
});

it('answers 401 to a disabled Auth user', async () => {
  const operator = await createOperator();
  await auth.updateUser(operator.uid, { disabled: true });

  await expect(getMe(operator)).rejects.toMatchObject({ status: 401 });
});

it('answers 401 to a deleted Auth user', async () => {
  const operator = await createOperator();
  await auth.deleteUser(operator.uid);

  await expect(getMe(operator)).rejects.toMatchObject({ status: 401 });
});

it('answers 500 when the server itself may not read Auth users', async () => {
  const operator = await createOperator();
  const error = new FirebaseAuthError(AuthClientErrorCode.INSUFFICIENT_PERMISSION);
  jest.spyOn(auth, 'getUser').mockRejectedValueOnce(error);
  hideLoggedErrors('auth/insufficient-permission');

  await expect(getMe(operator)).rejects.toMatchObject({ status: 500 });
});

it('words a 500 in Japanese by default', async () => {
  const headers = getAuthorizationHeader(await createOperator());
  jest.spyOn(auth, 'getUser').mockRejectedValueOnce(new Error('Simulated outage'));
  hideLoggedErrors('Simulated outage');

  const response = await fetch(getAdminUrl('/v1/me'), { headers });

  expect((await response.json()).message).toBe('しばらくしてから、もう一度お試しください。');
});
