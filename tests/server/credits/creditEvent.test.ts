import { computeCheckDigit } from '@contract/memberNumber';
import { callAdmin } from '@dev/client/admin';
import { wallets } from '@functions/ledger/wallets';

import {
  adjustCredit,
  creditEvent,
  creditEventFile,
  postFile,
} from '../../support/builders/finance';
import { createWorkbook } from '../../support/builders/imports';
import { createMember } from '../../support/builders/members';
import { createShopOperator, getTownOperator } from '../../support/builders/operators';
import { callAsTown, createEvent, createShop } from '../../support/builders/town';
import { readRowAmounts } from '../../support/serverLedger';

let member;
let event;

beforeEach(async () => {
  member = await createMember();
  event = await createEvent({ name: 'River Clean-up', rewardPoints: 100 });
});

describe('a single credit', () => {
  it("credits the event's reward", async () => {
    expect(await creditEvent(member, event)).toMatchObject({
      type: 'event_earn',
      amount: 100,
      label: 'River Clean-up',
      refId: event.id,
    });
  });

  it('rejects a second credit for the same event', async () => {
    const { transactionNumber } = await creditEvent(member, event);

    await expect(creditEvent(member, event)).rejects.toMatchObject({
      status: 409,
      text: `This member already has the points of this event (transaction ${transactionNumber}).`,
    });
  });

  it('returns the first row for a repeated key', async () => {
    const firstRow = await creditEvent(member, event, 'key');

    expect(await creditEvent(member, event, 'key')).toEqual(firstRow);
  });

  it('credits once when two clerks send it at the same time', async () => {
    await Promise.allSettled([creditEvent(member, event), creditEvent(member, event)]);

    expect(await readRowAmounts(member)).toEqual([100]);
  });

  it('rejects a shop operator', async () => {
    const operator = await createShopOperator(await createShop());
    const credit = { type: 'event_earn', memberNumber: member.memberNumber, eventId: event.id };

    await expect(callAdmin(operator, 'POST', '/v1/credits', credit)).rejects.toMatchObject({
      status: 403,
      reason: 'role_forbidden',
    });
  });
});

describe('a file of member numbers', () => {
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

  it('finds the column under a title, and reads full-width digits', async () => {
    const fullWidthNumber = member.memberNumber.replace(
      /\d/g,
      (digit) => '０１２３４５６７８９'[digit],
    );

    const result = await creditEventFile(event, [
      '参加者名簿,,',
      '',
      '受付,会員番号,備考',
      `1,${fullWidthNumber},午前のみ`,
    ]);

    expect(result.lines).toMatchObject([{ line: 4, status: 'credited' }]);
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

  it('rejects a file with only a header', async () => {
    await expect(creditEventFile(event, ['会員番号'])).rejects.toMatchObject({
      status: 400,
      reason: 'member_numbers_missing',
    });
  });

  it('rejects more than 10,000 lines and credits nobody', async () => {
    const lines = Array(10_001).fill(member.memberNumber);

    await expect(creditEventFile(event, lines)).rejects.toMatchObject({ reason: 'too_many_rows' });
    expect(await readRowAmounts(member)).toEqual([]);
  });
});
