import type { Dependencies } from '../core/dependencies';
import { firestore } from '../database/firestore';
import { pushOutbox, type OutboxMessage } from './outbox';
import { sendPage } from './sendPage';

/** Well above the time that one page takes. Each page renews the lock. */
const LOCK_DURATION_MS = 60_000;

function getLockExpiry(now: Date): string {
  return new Date(now.getTime() + LOCK_DURATION_MS).toISOString();
}

/** Returns the message, or null if nothing is left to send. Rejects while it is locked. */
function lockMessage(messageId: string, now: Date): Promise<OutboxMessage | null> {
  const messageRef = pushOutbox.doc(messageId);
  return firestore.runTransaction(async (transaction) => {
    const message = (await transaction.get(messageRef)).data();
    if (!message || message.isSent || message.expiresAt.toDate() <= now) return null;
    if (message.lockedUntil && message.lockedUntil > now.toISOString()) {
      throw new Error(`messageId=${messageId} has lockedUntil=${message.lockedUntil}`);
    }
    transaction.update(messageRef, { lockedUntil: getLockExpiry(now) });
    return message;
  });
}

/**
 * Safe to run again after a failure or for a duplicate event: only a page whose acceptance was not
 * recorded is sent twice. A rejection makes the platform retry.
 */
export async function sendOutboxMessage(
  messageId: string,
  { clock, pushGateway }: Dependencies,
): Promise<void> {
  const message = await lockMessage(messageId, clock.getNow());
  if (!message) return;

  const messageRef = pushOutbox.doc(messageId);
  let { cursor } = message;
  try {
    do {
      cursor = await sendPage(pushGateway, message, cursor);
      const lockedUntil = getLockExpiry(clock.getNow());
      await messageRef.update({ cursor, isSent: cursor === null, lockedUntil });
    } while (cursor !== null);
  } catch (error) {
    await messageRef.update({ lockedUntil: null });
    throw error;
  }
}
