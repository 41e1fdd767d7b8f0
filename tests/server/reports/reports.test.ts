import { callFunction } from '@dev/client/callables';
import { advanceClock, setClock } from '@dev/client/control';
import { payShop } from '@dev/client/members';

import {
  createDonationItem,
  createExchangeItem,
  exchangePoints,
  handOverOrder,
} from '../../support/builders/exchange';
import {
  adjustCredit,
  creditPurchase,
  downloadCsv,
  refundPayment,
} from '../../support/builders/finance';
import { createMember } from '../../support/builders/members';
import { getTownOperator } from '../../support/builders/operators';
import {
  createChoiceAnswer,
  createSurvey,
  createTextAnswer,
  submitSurvey,
} from '../../support/builders/surveys';
import { callAsTown, createShop } from '../../support/builders/town';

let member;

beforeEach(async () => {
  await setClock('2027-03-15T12:00:00+09:00');
  member = await createMember({ points: 1_000 });
});

describe('the points report', () => {
  it('adds up what was issued, spent, refunded and corrected', async () => {
    const operator = await getTownOperator();
    const shop = await createShop();
    await adjustCredit(await creditPurchase(operator, member, shop, 5_000), 5);
    await submitSurvey(member, await createSurvey({ rewardPoints: 10 }));
    await refundPayment(operator, (await payShop(member, shop, 200)).receipt, 30);
    await exchangePoints(member, await createExchangeItem({ pricePoints: 300 }));
    await exchangePoints(member, await createDonationItem({ pricePoints: 100 }));

    expect(await callAsTown('GET', '/v1/reports/points')).toEqual({
      openingPoints: 0,
      issued: { purchase_earn: 50, event_earn: 1_000, survey: 10, lottery_win: 0, total: 1_060 },
      spent: { payment: 200, exchange: 0, support: 100, goods: 300, total: 600 },
      refundedPoints: 30,
      correctedPoints: 5,
      forfeitedPoints: 0,
      outstandingPoints: 485,
    });
  });

  it('covers only the period, and carries the earlier balance forward', async () => {
    const shop = await createShop();
    await setClock('2027-04-30T23:59:59+09:00');
    await payShop(member, shop, 200);
    await setClock('2027-05-01T00:00:00+09:00');
    await payShop(member, shop, 70);

    const report = await callAsTown('GET', '/v1/reports/points?from=2027-04-01&to=2027-04-30');

    expect(report).toMatchObject({
      openingPoints: 1_000,
      issued: { total: 0 },
      spent: { total: 200 },
      outstandingPoints: 800,
    });
  });

  it("counts a deleted account's points as forfeited", async () => {
    await callFunction(member, 'deleteAccount', {});

    expect(await callAsTown('GET', '/v1/reports/points')).toMatchObject({
      correctedPoints: 0,
      forfeitedPoints: 1_000,
      outstandingPoints: 0,
    });
  });

  it('writes debits as negative numbers in CSV', async () => {
    await payShop(member, await createShop(), 200);

    const { rows } = await downloadCsv('/v1/reports/points?format=csv');

    expect(rows.filter(([, points]) => points !== '0')).toEqual([
      ['Item', 'Points'],
      ['Issued: events', '1000'],
      ['Spent: payments', '-200'],
      ['Outstanding', '800'],
    ]);
  });

  it('rejects a period that ends before it starts', async () => {
    await expect(
      callAsTown('GET', '/v1/reports/points?from=2027-04-02&to=2027-04-01'),
    ).rejects.toMatchObject({ status: 400, field: 'to' });
  });
});

it('sums the donations per item', async () => {
  const library = await createDonationItem({ name: 'Library Fund', pricePoints: 100 });
  const park = await createDonationItem({ name: 'Park Fund' });
  await exchangePoints(member, library);
  await exchangePoints(member, library);
  await exchangePoints(member, await createExchangeItem());

  expect((await callAsTown('GET', '/v1/reports/donations')).records).toEqual([
    { itemId: library.id, itemName: 'Library Fund', donationCount: 2, points: 200 },
    { itemId: park.id, itemName: 'Park Fund', donationCount: 0, points: 0 },
  ]);
});

describe('the open orders report', () => {
  it('counts the orders that await pickup', async () => {
    const item = await createExchangeItem({ name: 'Tote Bag' });
    await handOverOrder((await exchangePoints(member, item)).order);
    const { order } = await exchangePoints(member, item);
    await advanceClock(60_000);
    await exchangePoints(member, item);
    await exchangePoints(member, await createDonationItem());

    expect((await callAsTown('GET', '/v1/reports/open-orders')).records).toEqual([
      { itemId: item.id, itemName: 'Tote Bag', orderCount: 2, oldestCreatedAt: order.createdAt },
    ]);
  });

  it('groups the pickup code in CSV, so that Excel keeps its digits', async () => {
    const { order } = await exchangePoints(member, await createExchangeItem({ name: 'Tote Bag' }));
    const groupedCode = order.pickupCode.match(/\d{4}/g).join('-');

    const { rows } = await downloadCsv('/v1/reports/open-orders?format=csv');

    expect(rows[1]).toEqual([
      groupedCode,
      'Tote Bag',
      '300',
      member.memberNumber,
      '2027-03-15 12:00',
    ]);
  });
});

describe('the results of a survey', () => {
  let survey;

  function submitText(text) {
    const answers = [createChoiceAnswer(0), createChoiceAnswer(), createTextAnswer(text)];
    return submitSurvey(member, survey, answers);
  }

  beforeEach(async () => {
    survey = await createSurvey();
  });

  it('counts each option and lists the texts', async () => {
    await submitSurvey(await createMember(), survey);
    await submitText('');

    expect(await callAsTown('GET', `/v1/reports/surveys/${survey.id}`)).toMatchObject({
      submissionCount: 2,
      questions: [
        { answerCount: 2, options: [{ text: 'On foot', count: 1 }, { count: 1 }] },
        { answerCount: 1, options: [{ count: 1 }, { count: 0 }, { count: 1 }] },
        { answerCount: 1, texts: ['More benches'] },
      ],
    });
  });

  it('has one CSV line per submission, without the member', async () => {
    await submitSurvey(member, survey);

    expect((await downloadCsv(`/v1/reports/surveys/${survey.id}?format=csv`)).rows).toEqual([
      ['Date', 'How do you get to the shops?', 'What do you buy?', 'Anything else?'],
      ['2027-03-15', 'By bus', 'Food / Flowers', 'More benches'],
    ]);
  });

  it.each(['=1+1', '+1', '-1+1', '@SUM(A1)', '＝1+1', '=1+1\nsecond, "line"'])(
    "keeps the member's text %j from becoming a formula",
    async (text) => {
      await submitText(text);

      const { rows } = await downloadCsv(`/v1/reports/surveys/${survey.id}?format=csv`);

      expect(rows[1].at(-1)).toBe(`'${text}`);
    },
  );
});
