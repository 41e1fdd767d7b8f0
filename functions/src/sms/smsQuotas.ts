import { randomUUID } from 'node:crypto';

import { toJapanTime } from '@contract/japanTime';
import type { SmsPurpose } from '@contract/sms';
import { FieldValue, Timestamp } from 'firebase-admin/firestore';
import * as z from 'zod';

import type { CallContext } from '../core/callContext';
import { Refusal } from '../core/refusal';
import { expirySchema } from '../database/expiry';
import { defineCollection, firestore } from '../database/firestore';
import { readDocuments } from '../database/readDocuments';
import { computeKeyedHash } from './keyedHash';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;

/** Sliding windows. Each applies to an account and to a phone number. */
const LIMITS = [
  { windowMs: HOUR_MS, maxMessageCount: 5 },
  { windowMs: DAY_MS, maxMessageCount: 10 },
];

const smsQuotaSchema = z.object({
  /** The messages of the last day, oldest first. */
  messages: z.array(z.object({ id: z.string(), sentAtMs: z.int() })),
  expiresAt: expirySchema,
});
type SmsQuota = z.infer<typeof smsQuotaSchema>;

/** Keyed by the member's uid. */
export const smsAccountQuotas = defineCollection('smsAccountQuotas', smsQuotaSchema);

/** Keyed by a hash of the number. It names no member, so deleting an account cannot reset it. */
const smsNumberQuotas = defineCollection('smsNumberQuotas', smsQuotaSchema);

/** The earliest time at which `quota` allows another message. */
function getAvailableAtMs(quota: SmsQuota | undefined): number {
  const availableTimes = LIMITS.map(({ windowMs, maxMessageCount }) => {
    const oldestCountedMessage = quota?.messages.at(-maxMessageCount);
    return oldestCountedMessage ? oldestCountedMessage.sentAtMs + windowMs : 0;
  });
  return Math.max(...availableTimes);
}

function addMessage(quota: SmsQuota | undefined, message: SmsQuota['messages'][number]): SmsQuota {
  const recentMessages = (quota?.messages ?? []).filter(
    ({ sentAtMs }) => sentAtMs > message.sentAtMs - DAY_MS,
  );
  return {
    messages: [...recentMessages, message],
    expiresAt: Timestamp.fromMillis(message.sentAtMs + DAY_MS),
  };
}

function createLimitRefusal(availableAtMs: number): Refusal {
  const nextMinuteMs = Math.ceil(availableAtMs / MINUTE_MS) * MINUTE_MS;
  const retryTime = toJapanTime(nextMinuteMs).format('M/D H:mm');
  return new Refusal('sms_limit_reached', `No SMS is allowed before ${retryTime}`, { retryTime });
}

/** Counts one message before it is sent. `release` takes it back if the gateway then fails. */
export async function reserveMessage(
  context: CallContext,
  purpose: SmsPurpose,
  phoneE164: string,
): Promise<{ release(): Promise<void> }> {
  // Anyone can name a number when enabling. Those messages count separately, so that a stranger
  // cannot use up the quota that the number's owner needs to sign in.
  const numberScope = purpose === 'enable' ? 'unverified' : 'verified';
  const refs = {
    account: smsAccountQuotas.doc(context.caller.uid),
    number: smsNumberQuotas.doc(computeKeyedHash(context, [numberScope, phoneE164])),
  };
  const message = { id: randomUUID(), sentAtMs: context.now.getTime() };

  await firestore.runTransaction(async (transaction) => {
    const { account, number } = await readDocuments(transaction, refs);
    const availableAtMs = Math.max(getAvailableAtMs(account), getAvailableAtMs(number));
    if (availableAtMs > message.sentAtMs) throw createLimitRefusal(availableAtMs);
    transaction.set(refs.account, addMessage(account, message));
    transaction.set(refs.number, addMessage(number, message));
  });

  return {
    async release() {
      const removal = { messages: FieldValue.arrayRemove(message) };
      await firestore.batch().update(refs.account, removal).update(refs.number, removal).commit();
    },
  };
}
