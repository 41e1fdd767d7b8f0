import { getStartOfLocalDate, toJapanTime } from '@contract/japanTime';
import { idSchema } from '@contract/primitives';

import { defineAdminRoute, type AdminRoute } from '../admin/adminRoute';
import { auditEntrySchema, auditLog } from '../admin/auditLog';
import { createPageSchema, pageQuerySchema, readPage } from '../admin/paging';
import { periodSchema } from './period';

export const auditLogRoute: AdminRoute = defineAdminRoute({
  method: 'get',
  path: '/v1/audit-log',
  tag: 'Audit log',
  summary: 'List who changed what, when and why, newest first',
  roles: ['town'],
  query: periodSchema.safeExtend({
    operatorId: idSchema.optional().describe("Only this operator's writes"),
    targetId: idSchema.optional().describe('Only the writes to this record or transaction number'),
    ...pageQuerySchema.shape,
  }),
  response: createPageSchema(auditEntrySchema),
  handle({ query }) {
    const end = toJapanTime(getStartOfLocalDate(query.to)).add(1, 'day');
    let entries = auditLog
      .where('createdAt', '>=', getStartOfLocalDate(query.from).toISOString())
      .where('createdAt', '<', end.toISOString())
      .orderBy('createdAt', 'desc');
    if (query.operatorId) entries = entries.where('operatorId', '==', query.operatorId);
    if (query.targetId) entries = entries.where('targetId', '==', query.targetId);
    return readPage(auditLog, entries, query);
  },
});
