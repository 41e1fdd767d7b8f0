import { randomInt, timingSafeEqual } from 'node:crypto';

import { instantSchema } from '@contract/primitives';
import { SMS_CODE_LENGTH, SMS_CODE_LIFETIME_MINUTES, type SmsPurpose } from '@contract/sms';
import { Timestamp, type DocumentReference } from 'firebase-admin/firestore';
import * as z from 'zod';

import type { CallContext } from '../core/callContext';
import { expirySchema } from '../database/expiry';
import { defineCollection } from '../database/firestore';
import { computeKeyedHash } from './keyedHash';

const smsChallengeSchema = z.object({
  memberId: z.string(),
  phoneE164: z.string(),
  codeHash: z.string(),
  wrongTryCount: z.int(),
  sentAt: instantSchema,
  expiresAt: expirySchema,
});
export type SmsChallenge = z.infer<typeof smsChallengeSchema>;

/** One document per member and purpose, so a new code replaces the previous one. */
export const smsChallenges = defineCollection('smsChallenges', smsChallengeSchema);

export function getChallengeRef(
  memberId: string,
  purpose: SmsPurpose,
): DocumentReference<SmsChallenge, SmsChallenge> {
  return smsChallenges.doc(`${memberId}_${purpose}`);
}

export function generateCode(): string {
  return String(randomInt(10 ** SMS_CODE_LENGTH)).padStart(SMS_CODE_LENGTH, '0');
}

function hashCode(context: CallContext, purpose: SmsPurpose, code: string): string {
  return computeKeyedHash(context, [context.caller.uid, purpose, code]);
}

export async function saveChallenge(
  context: CallContext,
  purpose: SmsPurpose,
  phoneE164: string,
  code: string,
): Promise<void> {
  const { caller, now } = context;
  await getChallengeRef(caller.uid, purpose).set({
    memberId: caller.uid,
    phoneE164,
    codeHash: hashCode(context, purpose, code),
    wrongTryCount: 0,
    sentAt: now.toISOString(),
    expiresAt: Timestamp.fromMillis(now.getTime() + SMS_CODE_LIFETIME_MINUTES * 60_000),
  });
}

export function isCodeCorrect(
  context: CallContext,
  purpose: SmsPurpose,
  challenge: SmsChallenge,
  code: string,
): boolean {
  const codeHash = hashCode(context, purpose, code);
  return timingSafeEqual(Buffer.from(codeHash), Buffer.from(challenge.codeHash));
}
