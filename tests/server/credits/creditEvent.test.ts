import { callAdmin } from '@dev/client/admin';

import { creditEvent } from '../../support/builders/finance';
import { createMember } from '../../support/builders/members';
import { createShopOperator } from '../../support/builders/operators';
import { createEvent, createShop } from '../../support/builders/town';
import { readRowAmounts } from '../../support/serverLedger';

let member;
let event;

beforeEach(async () => {
  member = await createMember();
  event = await createEvent({ name: 'River Clean-up', rewardPoints: 100 });
});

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
