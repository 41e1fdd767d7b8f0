import { enabledQuestsSchema, type EnabledQuests } from '@contract/quests';

import { Refusal } from '../core/refusal';
import { defineCollection } from '../database/firestore';

export const DEFAULT_ENABLED_QUESTS: EnabledQuests = { video: true, health: true, town: true };

/** The document does not exist until the town first switches a quest on or off. */
export const enabledQuestsRef = defineCollection('enabledQuests', enabledQuestsSchema).doc('town');

export function assertQuestEnabled(
  quest: keyof EnabledQuests,
  enabledQuests: EnabledQuests = DEFAULT_ENABLED_QUESTS,
): void {
  if (!enabledQuests[quest]) throw new Refusal('quest_disabled', `quest=${quest} is disabled`);
}
