import { instantSchema } from '@contract/primitives';
import * as z from 'zod';

import { defineCollection, type Writer } from '../database/firestore';
import type { AdminContext } from './adminRoute';

export const auditEntrySchema = z.object({
  id: z.string(),
  operatorId: z.string(),
  operatorEmail: z.string(),
  action: z.string().describe('The method and the route, such as `PATCH /v1/shops/:id`'),
  targetId: z.string().describe('The record id, transaction number or member number concerned'),
  details: z.record(z.string(), z.unknown()).describe('What was written'),
  reason: z.string().nullable().describe('Why, for the routes that ask for a reason'),
  createdAt: instantSchema,
});

export const auditLog = defineCollection('auditLog', auditEntrySchema);

export type AuditSubject = {
  targetId: string;
  /** Entries outlive a deleted account, so this must hold no member's e-mail or phone number. */
  details?: Record<string, unknown>;
  reason?: string | null;
};

/** Every operator write calls this in the same commit. */
export function writeAuditEntry(
  writer: Writer,
  context: Pick<AdminContext, 'operator' | 'action' | 'now'>,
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
