import { createReceipt, RECENT_PAYMENT_WINDOW_MS, type Receipt } from '@contract/payments';

import type { Handler } from '../core/callContext';
import { firestore } from '../database/firestore';
import { requireWallet, wallets, type StoredWallet } from '../ledger/wallets';
import { readHomeNotices } from '../notices/homeNotices';
import { DEFAULT_ENABLED_QUESTS, enabledQuestsRef } from '../quests/enabledQuests';
import { getQuestDayRef } from '../quests/questDays';
import { readMemberDocuments } from '../sessions/memberAccess';
import { DEFAULT_SETTINGS, settingsRef } from '../town/settings';

function getRecentPayment({ lastPayment }: StoredWallet, now: Date): Receipt | null {
  if (!lastPayment) return null;
  const ageMs = now.getTime() - Date.parse(lastPayment.createdAt);
  return ageMs < RECENT_PAYMENT_WINDOW_MS ? createReceipt(lastPayment) : null;
}

export const getHome: Handler<'getHome'> = async (_input, { caller, now }) => {
  const [documents, homeNotices] = await Promise.all([
    readMemberDocuments(firestore, caller, {
      wallet: wallets.doc(caller.uid),
      questDay: getQuestDayRef(caller.uid, now),
      settings: settingsRef,
      enabledQuests: enabledQuestsRef,
    }),
    readHomeNotices(caller.uid),
  ]);
  const { user, questDay, settings, enabledQuests } = documents;
  const wallet = requireWallet(documents.wallet);
  return {
    wallet,
    memberNumber: user.memberNumber,
    email: user.email,
    smsTwoStep: user.smsTwoStep,
    town: settings ?? DEFAULT_SETTINGS,
    steps: questDay?.steps ?? 0,
    isHealthQuestEnabled: (enabledQuests ?? DEFAULT_ENABLED_QUESTS).health,
    ...homeNotices,
    recentPayment: getRecentPayment(wallet, now),
    serverTime: now.toISOString(),
  };
};
