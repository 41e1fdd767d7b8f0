import * as z from 'zod';

import type { AdminContext } from '../admin/adminRoute';
import { requireActiveRecord } from '../admin/records';
import { Refusal } from '../core/refusal';
import { defineCollection } from '../database/firestore';
import { events } from '../events/events';
import { runLedgerOperation } from '../ledger/ledger';
import { getMemberId } from '../sessions/memberNumbers';
import { auditAndNotifyRow } from './auditAndNotifyRow';
import { operatorRowSchema, toOperatorRow, type OperatorRow } from './operatorRow';

/**
 * Keyed by `<eventId>_<memberId>`. An adjustment leaves the document in place, so that sending a
 * file again cannot repeat a credit that the town has corrected.
 */
const eventCredits = defineCollection(
  'eventCredits',
  z.object({ memberId: z.string(), transactionNumber: z.string() }),
);

type EventCredit = { memberNumber: string; eventId: string };

export async function creditEvent(
  context: AdminContext,
  input: EventCredit,
  idempotencyKey: string,
): Promise<OperatorRow> {
  if (context.operator.role !== 'town') {
    throw new Refusal('role_forbidden', 'type=event_earn requires role=town');
  }
  const { eventId } = input;
  const memberId = await getMemberId(input.memberNumber);
  const creditRef = eventCredits.doc(`${eventId}_${memberId}`);
  return runLedgerOperation({
    name: 'creditEvent',
    input,
    idempotencyKey,
    actor: { operatorId: context.operator.id, memberId },
    now: context.now,
    refs: { event: events.doc(eventId), earlierCredit: creditRef },
    resultSchema: operatorRowSchema,
    apply({ documents, transaction, appendRow }) {
      if (documents.earlierCredit) {
        const { transactionNumber } = documents.earlierCredit;
        const message = `uid=${memberId} already has the points of eventId=${eventId}`;
        const values = { field: 'memberNumber', transactionNumber };
        throw new Refusal('event_already_credited', message, values);
      }
      const event = requireActiveRecord(documents.event, 'eventId', eventId);
      const row = appendRow({
        currency: 'points',
        type: 'event_earn',
        amount: event.rewardPoints,
        label: event.name,
        refId: eventId,
      });
      transaction.create(creditRef, { memberId, transactionNumber: row.transactionNumber });
      auditAndNotifyRow(transaction, context, row);
      return toOperatorRow(row);
    },
  });
}
