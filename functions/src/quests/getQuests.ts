import type { Handler } from '../core/callContext';
import { firestore } from '../database/firestore';
import { requireWallet, wallets } from '../ledger/wallets';
import { readMemberDocuments } from '../sessions/memberAccess';
import { activeAdverts } from './adverts';
import { DEFAULT_ENABLED_QUESTS, enabledQuestsRef } from './enabledQuests';
import { createQuestDay, getQuestDayRef } from './questDays';
import { activeSpots } from './spots';

export const getQuests: Handler<'getQuests'> = async (_input, { caller, now }) => {
  const documents = await readMemberDocuments(firestore, caller, {
    wallet: wallets.doc(caller.uid),
    questDay: getQuestDayRef(caller.uid, now),
    enabledQuests: enabledQuestsRef,
    advertsVersion: activeAdverts.versionRef,
    spotsVersion: activeSpots.versionRef,
  });
  const [adverts, spots] = await Promise.all([
    activeAdverts.getRecords(documents.advertsVersion),
    activeSpots.getRecords(documents.spotsVersion),
  ]);
  return {
    ...(documents.questDay ?? createQuestDay(caller.uid)),
    enabledQuests: documents.enabledQuests ?? DEFAULT_ENABLED_QUESTS,
    hasAdverts: adverts.length > 0,
    spots,
    wallet: requireWallet(documents.wallet),
    serverTime: now.toISOString(),
  };
};
