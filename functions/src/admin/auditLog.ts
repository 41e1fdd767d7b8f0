import { instantSchema } from '@contract/primitives';
import { z } from 'zod';

import { defineCollection, type Writer } from '../database/firestore';
import type { AdminContext } from './adminRoute';

export const auditEntrySchema = z.object({
  id: z.string(),
  operatorId: z.string(),
  operatorEmail: z.string(),
  action: z.string(),
  /** The record, ledger row or member that the write concerned. */
  targetId: z.string(),
  details: z.record(z.string(), z.unknown()),
  reason: z.string().nullable(),
  createdAt: instantSchema,
});

export const auditLog = defineCollection('auditLog', auditEntrySchema);

type AuditSubject = {
  targetId: string;
  /** Entries outlive a deleted account, so this must hold no member's e-mail or phone number. */
  details?: Record<string, unknown>;
  reason?: string | null;
};

/** Every operator write calls this in the same commit. */
export function writeAuditEntry(
  writer: Writer,
  context: AdminContext,
  subject: AuditSubject,
): void {
  const ref = auditLog.doc();
  writer.create(ref, {
    id: ref.id,
    operatorId: context.operator.id,
    operatorEmail: context.operator.email,
    action: context.action,
    targetId: subject.targetId,
    details: subject.details ?? {},
    reason: subject.reason ?? null,
    createdAt: context.now.toISOString(),
  });
}
