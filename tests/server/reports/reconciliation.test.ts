import { payShop } from '@dev/client/members';
import { ledgerRows } from '@functions/ledger/rows';
import { wallets } from '@functions/ledger/wallets';
import { Query } from 'firebase-admin/firestore';

import { createMember } from '../../support/builders/members';
import { callAsTown, createShop } from '../../support/builders/town';
import { readRows } from '../../support/serverLedger';

let member;

function getReconciliation() {
  return callAsTown('GET', '/v1/reports/reconciliation');
}

beforeEach(async () => {
  member = await createMember({ points: 500 });
});

afterEach(() => jest.restoreAllMocks());

it('finds every wallet equal to its rows', async () => {
  await createMember();
  await payShop(member, await createShop(), 200);

  expect(await getReconciliation()).toEqual({
    isBalanced: true,
    walletCount: 2,
    rowCount: 2,
    mismatchCount: 0,
    mismatches: [],
  });
});

it.each([{ points: 501 }, { points: -1 }, { keys: 1 }])(
  'reports a wallet that was changed to %j',
  async (changes) => {
    await wallets.doc(member.uid).update(changes);
    const rows = { points: 500, keys: 0, rowCount: 1 };

    expect(await getReconciliation()).toMatchObject({
      isBalanced: false,
      mismatches: [{ memberId: member.uid, wallet: { ...rows, ...changes }, rows }],
    });
  },
);

it('reports a missing row', async () => {
  const [row] = await readRows(member);
  await ledgerRows.doc(row.transactionNumber).delete();

  expect((await getReconciliation()).mismatches).toMatchObject([
    { rows: { points: 0, rowCount: 0 } },
  ]);
});

it('reports rows without a wallet', async () => {
  await wallets.doc(member.uid).delete();

  expect((await getReconciliation()).mismatches).toMatchObject([
    { memberId: member.uid, wallet: null },
  ]);
});

it('stays balanced when a member pays between the scan of the rows and of the wallets', async () => {
  const shop = await createShop();
  const { stream } = Query.prototype;
  jest.spyOn(Query.prototype, 'stream').mockImplementationOnce(async function* streamThenPay() {
    yield* stream.call(this);
    await payShop(member, shop, 200);
  });

  expect(await getReconciliation()).toMatchObject({ isBalanced: true, rowCount: 1 });
  expect(await readRows(member)).toHaveLength(2);
});
