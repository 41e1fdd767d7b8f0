import { emptySchema } from '@contract/primitives';

import type { Handler } from '../core/callContext';
import { Refusal } from '../core/refusal';
import { runLedgerOperation } from '../ledger/ledger';
import { advertPlaybacks } from './advertPlaybacks';
import { createQuestDay, getQuestDayRef } from './questDays';

/**
 * `startAdvertPlayback` checked the limits, and no other key of the quest can be granted while this
 * playback is the current one. The key counts toward the day of the claim, as its row does, so a
 * playback that crosses midnight earns the first key of the new day.
 */
export const claimAdvertKey: Handler<'claimAdvertKey'> = (input, { caller, now }) => {
  const { advertPlaybackId } = input;
  const questDayRef = getQuestDayRef(caller.uid, now);
  return runLedgerOperation({
    name: 'claimAdvertKey',
    input,
    idempotencyKey: advertPlaybackId,
    actor: { caller },
    now,
    refs: { playback: advertPlaybacks.doc(caller.uid), questDay: questDayRef },
    resultSchema: emptySchema,
    apply({ documents, transaction, appendRow }) {
      const { playback, questDay = createQuestDay(caller.uid) } = documents;
      if (playback?.id !== advertPlaybackId || playback.expiresAt.toDate() <= now) {
        const message = `advertPlaybackId=${advertPlaybackId} is unknown, replaced or expired`;
        throw new Refusal('playback_expired', message);
      }
      const { quest, claimableAt } = playback;
      if (now < new Date(claimableAt)) {
        throw new Refusal('playback_incomplete', `The playback has claimableAt=${claimableAt}`);
      }

      const keyCounts = questDay.advertKeyCounts;
      const advertKeyCounts = { ...keyCounts, [quest]: keyCounts[quest] + 1 };
      transaction.set(questDayRef, { ...questDay, advertKeyCounts });
      appendRow({
        currency: 'keys',
        type: quest,
        amount: 1,
        label: playback.sponsorName,
        refId: playback.advertId,
      });
      return {};
    },
  });
};
