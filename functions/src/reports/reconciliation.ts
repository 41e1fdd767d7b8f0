import pMap from 'p-map';
import * as z from 'zod';

import { defineAdminRoute, type AdminRoute } from '../admin/adminRoute';
import { firestore } from '../database/firestore';
import { ledgerRows, ledgerRowSchema } from '../ledger/rows';
import { wallets } from '../ledger/wallets';
import { sumRows } from './rowQueries';
import { scanQuery } from './scanQuery';

const MAX_LISTED_MISMATCHES = 1_000;
const RECHECK_CONCURRENCY = 20;

// Looser than a stored wallet, so that a negative balance is reported instead of failing the read.
const balancesSchema = z.object({ points: z.number(), keys: z.number(), rowCount: z.number() });
type Balances = z.infer<typeof balancesSchema>;

const comparisonSchema = z.object({
  memberId: z.string(),
  wallet: balancesSchema.nullable().describe('What the wallet holds, or null if it is missing'),
  rows: balancesSchema.describe("The sums and the count of the member's rows"),
});
type Comparison = z.infer<typeof comparisonSchema>;

const reconciliationSchema = z.object({
  isBalanced: z.boolean().describe('True if every wallet equals the sum of its rows'),
  walletCount: z.int(),
  rowCount: z.int(),
  mismatchCount: z.int(),
  mismatches: z.array(comparisonSchema).describe(`The first ${MAX_LISTED_MISMATCHES} of them`),
});

const scannedRowSchema = ledgerRowSchema.pick({ memberId: true, currency: true, amount: true });
const scannedWalletSchema = balancesSchema.extend({ id: z.string() });

function createBalances(): Balances {
  return { points: 0, keys: 0, rowCount: 0 };
}

function areEqual(wallet: Balances | null, rows: Balances): boolean {
  return balancesSchema.keyof().options.every((field) => wallet?.[field] === rows[field]);
}

/** Reads one wallet and its rows from the same snapshot, without locking them. */
function compareMember(memberId: string): Promise<Comparison> {
  const memberRows = ledgerRows.where('memberId', '==', memberId);
  return firestore.runTransaction(
    async (transaction) => {
      const [snapshot, points, keys] = await Promise.all([
        transaction.get(wallets.doc(memberId).withConverter(null)),
        sumRows(memberRows.where('currency', '==', 'points'), transaction),
        sumRows(memberRows.where('currency', '==', 'keys'), transaction),
      ]);
      const rowCount = points.rowCount + keys.rowCount;
      const wallet = balancesSchema.nullable().parse(snapshot.data() ?? null);
      return { memberId, wallet, rows: { points: points.amount, keys: keys.amount, rowCount } };
    },
    { readOnly: true },
  );
}

/**
 * Scans the rows and then the wallets, keeping three numbers per member. A member who pays during
 * the scans seems not to match, so every apparent mismatch is compared again in one snapshot.
 */
async function reconcileWallets(): Promise<z.infer<typeof reconciliationSchema>> {
  const sumsByMemberId = new Map<string, Balances>();
  let rowCount = 0;
  for await (const { memberId, currency, amount } of scanQuery(ledgerRows, scannedRowSchema)) {
    const sums = sumsByMemberId.get(memberId) ?? createBalances();
    sums[currency] += amount;
    sums.rowCount += 1;
    sumsByMemberId.set(memberId, sums);
    rowCount += 1;
  }

  const differingIds: string[] = [];
  let walletCount = 0;
  for await (const { id, ...wallet } of scanQuery(wallets, scannedWalletSchema)) {
    if (!areEqual(wallet, sumsByMemberId.get(id) ?? createBalances())) differingIds.push(id);
    sumsByMemberId.delete(id);
    walletCount += 1;
  }

  const idsWithoutWallet = [...sumsByMemberId.keys()];
  const comparisons = await pMap([...differingIds, ...idsWithoutWallet], compareMember, {
    concurrency: RECHECK_CONCURRENCY,
  });
  const mismatches = comparisons.filter(({ wallet, rows }) => !areEqual(wallet, rows));
  return {
    isBalanced: mismatches.length === 0,
    walletCount,
    rowCount,
    mismatchCount: mismatches.length,
    mismatches: mismatches.slice(0, MAX_LISTED_MISMATCHES),
  };
}

export const reconciliationRoute: AdminRoute = defineAdminRoute({
  method: 'get',
  path: '/v1/reports/reconciliation',
  tag: 'Reports',
  summary: 'Compare every wallet with the sum of its rows',
  description: 'Reads every row, so it can take minutes. Members can keep paying while it runs.',
  roles: ['town'],
  response: reconciliationSchema,
  handle: reconcileWallets,
});
