import { firestore } from '../database/firestore';
import { notices } from './notices';
import { saveNotice } from './saveNotice';

/** The next run publishes the rest. */
const MAX_NOTICES_PER_RUN = 50;

export async function publishDueNotices(now: Date): Promise<void> {
  const { docs } = await notices
    .where('status', '==', 'scheduled')
    .where('publishedAt', '<=', now.toISOString())
    .orderBy('publishedAt')
    .limit(MAX_NOTICES_PER_RUN)
    .get();

  for (const { ref } of docs) {
    await firestore.runTransaction(async (transaction) => {
      // An operator or an overlapping run may have changed the notice since the query.
      const notice = (await transaction.get(ref)).data();
      if (notice?.status === 'scheduled') await saveNotice(transaction, notice, now);
    });
  }
}
