import { enabledQuestsSchema } from '@contract/quests';

import { defineAdminRoute, type AdminRoute } from '../admin/adminRoute';
import { writeAuditEntry } from '../admin/auditLog';
import { firestore } from '../database/firestore';
import { advertRoutes } from './advertRoutes';
import { DEFAULT_ENABLED_QUESTS, enabledQuestsRef } from './enabledQuests';
import { spotRoutes } from './spotRoutes';

export const questRoutes: AdminRoute[] = [
  defineAdminRoute({
    method: 'get',
    path: '/v1/quests',
    tag: 'Quests',
    summary: 'Get which quests are on',
    roles: ['town'],
    response: enabledQuestsSchema,
    handle: async () => (await enabledQuestsRef.get()).data() ?? DEFAULT_ENABLED_QUESTS,
  }),
  defineAdminRoute({
    method: 'patch',
    path: '/v1/quests',
    tag: 'Quests',
    summary: 'Switch quests on or off',
    description: '`town` is the town-walk quest. An advert that has started still earns its key.',
    roles: ['town'],
    body: enabledQuestsSchema.partial().strict(),
    response: enabledQuestsSchema,
    handle: (request) =>
      firestore.runTransaction(async (transaction) => {
        const current = (await transaction.get(enabledQuestsRef)).data() ?? DEFAULT_ENABLED_QUESTS;
        const enabledQuests = { ...current, ...request.body };
        transaction.set(enabledQuestsRef, enabledQuests);
        writeAuditEntry(transaction, request, { targetId: 'quests', details: request.body });
        return enabledQuests;
      }),
  }),
  ...advertRoutes,
  ...spotRoutes,
];
