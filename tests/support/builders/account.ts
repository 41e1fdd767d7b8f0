import { callFunction } from '@dev/client/callables';
import { getStandInState } from '@dev/client/control';
import { enableTwoStep, getLatestSmsCode } from '@dev/client/sms';

import { createMember } from './members';
import { callAsTown } from './town';

export const PHONE_NUMBER = '090-1234-5678';
export const PHONE_E164 = '+819012345678';

export async function createTwoStepMember(fields = {}) {
  const member = await createMember(fields);
  await enableTwoStep(member, PHONE_NUMBER);
  return member;
}

/** Returns the code that the member receives. */
export async function requestCode(caller, purpose, phoneNumber?) {
  await callFunction(caller, 'smsStart', { purpose, phoneNumber });
  return getLatestSmsCode();
}

export function verifyCode(caller, purpose, code, idempotencyKey = crypto.randomUUID()) {
  return callFunction(caller, 'smsVerify', { purpose, code, idempotencyKey });
}

export function createWrongCode(code) {
  return code === '000000' ? '000001' : '000000';
}

export async function getSmsRecipients() {
  return (await getStandInState()).smsOutbox.map((message) => message.phoneE164);
}

export function callSupportRoute(member, action, fields = {}) {
  const body = { reason: 'Reported at the counter', ...fields };
  return callAsTown('POST', `/v1/members/${member.memberNumber}/${action}`, body);
}
