import { randomUUID } from 'node:crypto';

import { getTotalWeight, prizeSchema, type Prize } from '@contract/lottery';
import * as z from 'zod';

import { defineAdminRoute, type AdminRoute } from '../admin/adminRoute';
import { writeAuditEntry } from '../admin/auditLog';
import { firestore } from '../database/firestore';
import { prizeTableRef } from './prizeTable';

const MAX_PRIZE_COUNT = 12;

const newPrizeSchema = z.strictObject({
  points: z.int().min(0).max(100_000).describe('0 means "no prize".'),
  weight: z.int().min(1).max(1_000_000),
});

const newPrizesSchema = z
  .array(newPrizeSchema)
  .max(MAX_PRIZE_COUNT)
  .refine((prizes) => new Set(prizes.map((prize) => prize.points)).size === prizes.length, {
    params: { ja: '同じポイントの当たりが2つあります', en: 'two prizes have the same points' },
  })
  .refine((prizes) => prizes.length === 0 || prizes.some((prize) => prize.points > 0), {
    params: { ja: '1 P 以上の当たりがありません', en: 'no prize has points above 0' },
  });

const prizeSummarySchema = z.object({
  prizes: z.array(prizeSchema.extend({ probability: z.number() })),
  expectedPointsPerKey: z.number().describe('What one opening costs the town on average.'),
});

function summarizePrizes(prizes: Prize[]): z.infer<typeof prizeSummarySchema> {
  const totalWeight = getTotalWeight(prizes);
  const weightedPoints = prizes.reduce((total, prize) => total + prize.points * prize.weight, 0);
  return {
    prizes: prizes.map((prize) => ({ ...prize, probability: prize.weight / totalWeight })),
    expectedPointsPerKey: totalWeight === 0 ? 0 : weightedPoints / totalWeight,
  };
}

export const prizeRoutes: AdminRoute[] = [
  defineAdminRoute({
    method: 'get',
    path: '/v1/prizes',
    tag: 'Quests',
    summary: 'Get the prizes, their odds and the expected points per key',
    roles: ['town'],
    response: prizeSummarySchema,
    handle: async () => summarizePrizes((await prizeTableRef.get()).data()?.prizes ?? []),
  }),
  defineAdminRoute({
    method: 'put',
    path: '/v1/prizes',
    tag: 'Quests',
    summary: 'Replace all prizes of the treasure box',
    description: 'An empty list closes the treasure box. Members keep their keys.',
    roles: ['town'],
    body: z.strictObject({ prizes: newPrizesSchema }),
    response: prizeSummarySchema,
    async handle(request) {
      const id = randomUUID();
      const prizes = request.body.prizes
        .map((prize) => ({ id: randomUUID(), ...prize }))
        .sort((first, second) => second.points - first.points);

      const batch = firestore.batch();
      if (prizes.length === 0) batch.delete(prizeTableRef);
      else batch.set(prizeTableRef, { id, prizes });
      // Ledger rows refer to these ids, and this entry is the only record of a replaced table.
      writeAuditEntry(batch, request, { targetId: id, details: { prizes } });
      await batch.commit();
      return summarizePrizes(prizes);
    },
  }),
];
