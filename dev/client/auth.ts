import * as z from 'zod';

import { addresses } from './addresses';
import { requestJson, type TokenHolder } from './http';

export type Login = { email: string; password: string };

export type PasswordSignIn = Login & TokenHolder & { uid: string };

function callAuth(method: string, body: object): Promise<unknown> {
  const url = `${addresses.auth}/identitytoolkit.googleapis.com/v1/accounts:${method}?key=demo`;
  return requestJson(url, { method: 'POST', body: { ...body, returnSecureToken: true } });
}

async function submitLogin(method: string, { email, password }: Login): Promise<PasswordSignIn> {
  const { idToken, localId } = z
    .object({ idToken: z.string(), localId: z.string() })
    .parse(await callAuth(method, { email, password }));
  return { email, password, idToken, uid: localId };
}

/**
 * Signs in again, because the Auth emulator reads its clock twice in a sign-up. If a second begins
 * in between, the sign-up's own token counts as revoked.
 */
export async function signUp(login: Login): Promise<PasswordSignIn> {
  await submitLogin('signUp', login);
  return signInWithPassword(login);
}

export function signInWithPassword(login: Login): Promise<PasswordSignIn> {
  return submitLogin('signInWithPassword', login);
}

export async function signInWithCustomToken(token: string): Promise<TokenHolder> {
  return z
    .object({ idToken: z.string() })
    .parse(await callAuth('signInWithCustomToken', { token }));
}
