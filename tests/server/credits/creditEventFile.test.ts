import { computeCheckDigit } from '@contract/memberNumber';
import { wallets } from '@functions/ledger/wallets';

import {
  adjustCredit,
  creditEvent,
  creditEventFile,
  postFile,
} from '../../support/builders/finance';
import { createWorkbook } from '../../support/builders/imports';
import { createMember } from '../../support/builders/members';
import { getTownOperator } from '../../support/builders/operators';
import { callAsTown, createEvent } from '../../support/builders/town';
import { readRowAmounts } from '../../support/serverLedger';
import { hideLoggedErrors } from '../errorLog';

let member;
let event;

beforeEach(async () => {
  member = await createMember();
  event = await createEvent({ name: 'River Clean-up', rewardPoints: 100 });
});

it('gives a result for each line', async () => {
  const earlierMember = await createMember();
  await creditEvent(earlierMember, event);
  const unusedNumber = `000000001${computeCheckDigit('000000001')}`;

  const result = await creditEventFile(event, [
    member.memberNumber,
    '12345',
    unusedNumber,
    earlierMember.memberNumber,
    member.memberNumber,
  ]);

  expect(result).toMatchObject({
    creditedCount: 1,
    skippedCount: 2,
    refusedCount: 2,
    lines: [
      { line: 1, status: 'credited', transactionNumber: expect.stringMatching(/^\d{12}$/) },
      { line: 2, status: 'refused', memberNumber: '12345', reason: 'member_number_malformed' },
      { line: 3, status: 'refused', reason: 'member_not_found' },
      { line: 4, status: 'skipped', reason: 'event_already_credited' },
      { line: 5, status: 'skipped', message: 'The same member number is on line 1.' },
    ],
  });
});

it('reads full-width digits', async () => {
  const fullWidthNumber = member.memberNumber.replace(
    /\d/g,
    (digit) => '０１２３４５６７８９'[digit],
  );

  await creditEventFile(event, [fullWidthNumber]);

  expect(await readRowAmounts(member)).toEqual([100]);
});

it.each([
  ['a title above the header', ['参加者名簿,', '', '受付,会員番号', '1,%s']],
  ['an annotated header', ['受付,会員番号（10桁）', '1,%s']],
  ['two tab-separated columns and a final line ending', ['受付\t会員番号', '1\t%s', '']],
])('finds the column in a file with %s', async (_description, templates) => {
  const lines = templates.map((template) => template.replace('%s', member.memberNumber));

  const result = await creditEventFile(event, lines);

  expect(result.lines).toMatchObject([{ memberNumber: member.memberNumber, status: 'credited' }]);
});

it('reads a workbook whose member numbers are numeric cells', async () => {
  const rows = [['Member number'], [Number(member.memberNumber)]];
  const workbook = await createWorkbook(rows);

  await postFile(await getTownOperator(), `/v1/events/${event.id}/credits`, workbook);

  expect(await readRowAmounts(member)).toEqual([100]);
});

it('credits everyone once when it is sent again after a failure halfway', async () => {
  const otherMember = await createMember();
  const lines = [member.memberNumber, otherMember.memberNumber];
  const walletRef = wallets.doc(otherMember.uid);
  const wallet = (await walletRef.get()).data();
  await walletRef.delete();
  hideLoggedErrors('without its wallet');
  await expect(creditEventFile(event, lines)).rejects.toMatchObject({ status: 500 });
  await walletRef.set(wallet);

  await creditEventFile(event, lines);

  expect(await readRowAmounts(member)).toEqual([100]);
  expect(await readRowAmounts(otherMember)).toEqual([100]);
});

it('does not repeat a credit that the town has corrected', async () => {
  const { lines } = await creditEventFile(event, [member.memberNumber]);
  await adjustCredit(lines[0], 100);

  await creditEventFile(event, [member.memberNumber]);

  expect(await readRowAmounts(member)).toEqual([100, -100]);
});

it('rejects a deactivated event', async () => {
  await callAsTown('POST', `/v1/events/${event.id}/deactivate`);

  await expect(creditEventFile(event, [member.memberNumber])).rejects.toMatchObject({
    reason: 'record_inactive',
  });
});

it.each([
  ['only a header', ['会員番号'], 'member_numbers_missing'],
  ['an unknown header', ['受付,カード', '1,0000000000'], 'member_numbers_missing'],
  ['two member number columns', ['会員番号,会員番号', '0000000000,0000000000'], 'column_repeated'],
])('rejects a file with %s', async (_description, lines, reason) => {
  await expect(creditEventFile(event, lines)).rejects.toMatchObject({ status: 400, reason });
});

it('rejects more than 10,000 lines and credits nobody', async () => {
  const lines = Array(10_001).fill(member.memberNumber);

  await expect(creditEventFile(event, lines)).rejects.toMatchObject({ reason: 'too_many_rows' });
  expect(await readRowAmounts(member)).toEqual([]);
});
