import { getLocalDate, getStartOfLocalDate } from '@contract/japanTime';

import type { Handler } from '../core/callContext';
import { Refusal } from '../core/refusal';
import { firestore } from '../database/firestore';
import { readMemberDocuments } from '../sessions/memberAccess';
import { createQuestDay, getQuestDayRef } from './questDays';

// A sprinter's cadence, and more than a 100 km walk takes.
const MAX_STEPS_PER_SECOND = 5;
const MAX_STEPS_PER_DAY = 200_000;

function assertStepsPossible(steps: number, localDate: string, now: Date): void {
  const today = getLocalDate(now);
  if (localDate !== today) {
    throw new Refusal('steps_date_mismatch', `localDate=${localDate}, expected ${today}`);
  }
  const elapsedSeconds = (now.getTime() - getStartOfLocalDate(today).getTime()) / 1000;
  const maxSteps = Math.min(Math.floor(elapsedSeconds * MAX_STEPS_PER_SECOND), MAX_STEPS_PER_DAY);
  if (steps > maxSteps) {
    throw new Refusal('steps_impossible', `steps=${steps} exceeds maxSteps=${maxSteps}`);
  }
}

/** Keeps the day's highest count, and returns it. */
export const reportSteps: Handler<'reportSteps'> = ({ steps, localDate }, { caller, now }) =>
  firestore.runTransaction(async (transaction) => {
    const questDayRef = getQuestDayRef(caller.uid, now);
    const documents = await readMemberDocuments(transaction, caller, { questDay: questDayRef });
    assertStepsPossible(steps, localDate, now);

    const questDay = documents.questDay ?? createQuestDay(caller.uid);
    if (steps <= questDay.steps) return { steps: questDay.steps };
    transaction.set(questDayRef, { ...questDay, steps });
    return { steps };
  });
