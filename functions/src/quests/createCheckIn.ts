import type { CallableInput } from '@contract/callables';
import { formatDistance, getDistanceM } from '@contract/distance';
import { emptySchema } from '@contract/primitives';
import type { Spot } from '@contract/quests';

import type { Handler } from '../core/callContext';
import { Refusal } from '../core/refusal';
import { runLedgerOperation } from '../ledger/ledger';
import { assertQuestEnabled, enabledQuestsRef } from './enabledQuests';
import { createQuestDay, getQuestDayRef } from './questDays';
import { spots } from './spots';

const MAX_ACCURACY_M = 100;

function assertWithinRadius(position: CallableInput<'createCheckIn'>, spot: Spot): void {
  if (position.accuracyM > MAX_ACCURACY_M) {
    const message = `accuracyM=${position.accuracyM} exceeds ${MAX_ACCURACY_M}`;
    throw new Refusal('accuracy_too_low', message);
  }
  const distanceM = getDistanceM(position, spot);
  if (distanceM > spot.radiusM) {
    throw new Refusal('spot_too_far', `distanceM=${distanceM} exceeds radiusM=${spot.radiusM}`, {
      distance: formatDistance(distanceM),
      radius: formatDistance(spot.radiusM),
    });
  }
}

export const createCheckIn: Handler<'createCheckIn'> = (input, { caller, now }) => {
  const { spotId } = input;
  const questDayRef = getQuestDayRef(caller.uid, now);
  return runLedgerOperation({
    name: 'createCheckIn',
    // The input's hash is stored, and a position near a known spot could be recovered from it.
    input: { spotId },
    idempotencyKey: input.idempotencyKey,
    actor: { caller },
    now,
    refs: { enabledQuests: enabledQuestsRef, spot: spots.doc(spotId), questDay: questDayRef },
    resultSchema: emptySchema,
    apply({ documents, transaction, appendRow }) {
      const { enabledQuests, spot, questDay = createQuestDay(caller.uid) } = documents;
      assertQuestEnabled('town', enabledQuests);
      if (!spot?.active) throw new Refusal('spot_not_found', `No active spot has spotId=${spotId}`);
      if (questDay.checkedInSpotIds.includes(spotId)) {
        throw new Refusal('already_checked_in', `spotId=${spotId} has a check-in today`);
      }
      assertWithinRadius(input, spot);

      const checkedInSpotIds = [...questDay.checkedInSpotIds, spotId];
      transaction.set(questDayRef, { ...questDay, checkedInSpotIds });
      appendRow({ currency: 'keys', type: 'town', amount: 1, label: spot.name, refId: spotId });
      return {};
    },
  });
};
