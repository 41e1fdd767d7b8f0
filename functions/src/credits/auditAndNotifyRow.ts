import { HISTORY_LINK } from '@contract/links';
import type { Locale } from '@contract/primitives';

import type { AdminContext } from '../admin/adminRoute';
import { writeAuditEntry } from '../admin/auditLog';
import type { Writer } from '../database/firestore';
import type { LedgerRow } from '../ledger/rows';
import { queuePushMessage } from '../push/outbox';

function getPushTitle(row: LedgerRow): Record<Locale, string> {
  const points = `${Math.abs(row.amount).toLocaleString('ja-JP')} P`;
  if (row.type === 'refund') return { ja: `${points} が戻りました`, en: `${points} refunded` };
  if (row.type === 'adjustment') {
    return {
      ja: `訂正のため ${points} を差し引きました`,
      en: `${points} deducted as a correction`,
    };
  }
  return { ja: `${points} たまりました`, en: `You earned ${points}` };
}

/** Audits a row that an operator caused and notifies its member, in the row's own commit. */
export function auditAndNotifyRow(
  writer: Writer,
  context: AdminContext,
  row: LedgerRow,
  moreDetails: Record<string, unknown> = {},
): void {
  const { transactionNumber, memberId, memberNumber, type, amount, shopId, refId, reason } = row;
  writeAuditEntry(writer, context, {
    targetId: transactionNumber,
    details: { memberNumber, type, amount, shopId, refId, ...moreDetails },
    reason,
  });
  const label = row.label ?? '';
  const body = { ja: label, en: label };
  queuePushMessage(
    writer,
    { memberId, category: 'points', title: getPushTitle(row), body, link: HISTORY_LINK },
    context.now,
  );
}
