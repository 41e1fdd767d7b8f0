import { randomInt, randomUUID } from 'node:crypto';

import { countMetThresholds, DAILY_ADVERT_LIMIT, type AdvertQuest } from '@contract/quests';
import { Timestamp } from 'firebase-admin/firestore';

import type { Handler } from '../core/callContext';
import { Refusal } from '../core/refusal';
import { firestore } from '../database/firestore';
import { readMemberDocuments } from '../sessions/memberAccess';
import { advertPlaybacks } from './advertPlaybacks';
import { activeAdverts, type AdvertRecord } from './adverts';
import { assertQuestEnabled, enabledQuestsRef } from './enabledQuests';
import { createQuestDay, getQuestDayRef, type QuestDay } from './questDays';

const PLAYBACK_LIFETIME_MS = 60 * 60_000;

function assertKeyAvailable(quest: AdvertQuest, { advertKeyCounts, steps }: QuestDay): void {
  const keyCount = advertKeyCounts[quest];
  if (keyCount >= DAILY_ADVERT_LIMIT) {
    throw new Refusal('daily_limit_reached', `quest=${quest} has keyCount=${keyCount} today`);
  }
  if (quest === 'health' && keyCount >= countMetThresholds(steps)) {
    const message = `steps=${steps} unlocks no advert beyond keyCount=${keyCount}`;
    throw new Refusal('step_threshold_not_met', message);
  }
}

/** Round robin from a random start: sponsors get equal turns, and a broken file is not repeated. */
function selectAdvert(candidates: AdvertRecord[], previousId: string | undefined): AdvertRecord {
  if (candidates.length === 0) throw new Refusal('no_adverts', 'No advert has active=true');
  const previousIndex = candidates.findIndex((advert) => advert.id === previousId);
  const index =
    previousIndex === -1 ? randomInt(candidates.length) : (previousIndex + 1) % candidates.length;
  const advert = candidates[index];
  if (!advert) throw new RangeError(`No advert has index=${index}`);
  return advert;
}

/**
 * Checks every rule of the quest, so that a member who watches to the end is never refused.
 * The transaction orders it against the claim of the playback that it replaces.
 */
export const startAdvertPlayback: Handler<'startAdvertPlayback'> = ({ quest }, { caller, now }) =>
  firestore.runTransaction(async (transaction) => {
    const playbackRef = advertPlaybacks.doc(caller.uid);
    const documents = await readMemberDocuments(transaction, caller, {
      enabledQuests: enabledQuestsRef,
      advertsVersion: activeAdverts.versionRef,
      questDay: getQuestDayRef(caller.uid, now),
      previousPlayback: playbackRef,
    });
    assertQuestEnabled(quest, documents.enabledQuests);
    assertKeyAvailable(quest, documents.questDay ?? createQuestDay(caller.uid));

    const candidates = await activeAdverts.getRecords(documents.advertsVersion);
    const advert = selectAdvert(candidates, documents.previousPlayback?.advertId);
    const advertPlaybackId = randomUUID();
    transaction.set(playbackRef, {
      id: advertPlaybackId,
      quest,
      advertId: advert.id,
      sponsorName: advert.sponsorName,
      claimableAt: new Date(now.getTime() + advert.durationSeconds * 1000).toISOString(),
      expiresAt: Timestamp.fromMillis(now.getTime() + PLAYBACK_LIFETIME_MS),
    });
    return { advertPlaybackId, advert };
  });
