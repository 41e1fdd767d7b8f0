import type { CallableResponse } from '@contract/callables';

import { signInWithCustomToken, signUp, type Login, type PasswordSignIn } from './auth';
import { callFunction } from './callables';

/** `idToken` carries the session. `customToken` enters the same session from another client. */
export type Member = PasswordSignIn & { customToken: string; memberNumber: string };

/** Starts a session for an account whose two-step verification is off. */
export async function startMemberSession(signIn: PasswordSignIn): Promise<Member> {
  const response = await callFunction(signIn, 'startSession', {
    idempotencyKey: crypto.randomUUID(),
  });
  if (!('customToken' in response)) throw new Error(`uid=${signIn.uid} requires an SMS code`);
  const session = await signInWithCustomToken(response.customToken);
  const { memberNumber } = await callFunction(session, 'getHome', {});
  return { ...signIn, ...session, customToken: response.customToken, memberNumber };
}

export async function signUpMember(login: Login): Promise<Member> {
  return startMemberSession(await signUp(login));
}

export function payShop(
  member: Member,
  shop: { id: string; qrToken: string },
  amount: number,
  idempotencyKey: string = crypto.randomUUID(),
): Promise<CallableResponse<'createPayment'>> {
  const request = { shopId: shop.id, qrToken: shop.qrToken, amount, idempotencyKey };
  return callFunction(member, 'createPayment', request);
}
