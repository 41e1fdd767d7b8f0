import { callFunction } from './callables';
import { getStandInState } from './control';
import type { TokenHolder } from './http';

export async function getLatestSmsCode(): Promise<string> {
  const { smsOutbox } = await getStandInState();
  const code = smsOutbox.at(-1)?.text.match(/\d{6}/)?.[0];
  if (!code) throw new Error(`No code is in the last of messageCount=${smsOutbox.length}`);
  return code;
}

export async function enableTwoStep(member: TokenHolder, phoneNumber: string): Promise<void> {
  const purpose = 'enable';
  await callFunction(member, 'smsStart', { purpose, phoneNumber });
  const code = await getLatestSmsCode();
  await callFunction(member, 'smsVerify', { purpose, code, idempotencyKey: crypto.randomUUID() });
}
