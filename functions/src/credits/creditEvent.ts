import type { AdminContext } from '../admin/adminRoute';
import { writeAuditEntry } from '../admin/auditLog';
import { requireActiveRecord } from '../admin/records';
import { Refusal } from '../core/refusal';
import { events } from '../events/events';
import { runLedgerOperation } from '../ledger/ledger';
import { getMemberId } from '../sessions/memberNumbers';
import { operatorRowSchema, type OperatorRow } from './operatorRow';

type EventCredit = { memberNumber: string; eventId: string };

export async function creditEvent(
  context: AdminContext,
  input: EventCredit,
  idempotencyKey: string,
): Promise<OperatorRow> {
  if (context.operator.role !== 'town') {
    throw new Refusal('role_forbidden', 'type=event_earn requires role=town');
  }
  return runLedgerOperation({
    name: 'creditEvent',
    input,
    idempotencyKey,
    actor: { operatorId: context.operator.id, memberId: await getMemberId(input.memberNumber) },
    now: context.now,
    refs: { event: events.doc(input.eventId) },
    resultSchema: operatorRowSchema,
    apply({ documents, transaction, appendRow }) {
      const event = requireActiveRecord(documents.event, 'eventId', input.eventId);
      const row = appendRow({
        currency: 'points',
        type: 'event_earn',
        amount: event.rewardPoints,
        label: event.name,
        refId: event.id,
      });
      writeAuditEntry(transaction, context, { targetId: row.transactionNumber, details: input });
      return row;
    },
  });
}
