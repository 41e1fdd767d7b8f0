import { ledgerRows, ledgerRowSchema } from '@functions/ledger/rows';
import { scanQuery } from '@functions/reports/scanQuery';

import { createMember, creditPoints } from '../../support/builders/members';

it.each([2, 4, 5])('yields rows that share a date once each at pageSize=%i', async (pageSize) => {
  const member = await createMember();
  for (const points of [1, 2, 3, 4]) await creditPoints(member, points);
  const query = ledgerRows.where('localDate', '>=', '2000-01-01');
  const schema = ledgerRowSchema.pick({ amount: true, localDate: true });

  const amounts = [];
  for await (const row of scanQuery(query, schema, pageSize)) amounts.push(row.amount);

  expect(amounts.sort()).toEqual([1, 2, 3, 4]);
});
