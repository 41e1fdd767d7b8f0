import { callables } from '@contract/callables';
import { addresses } from '@dev/client/addresses';
import { signInWithPassword } from '@dev/client/auth';
import { callFunction } from '@dev/client/callables';
import { advanceClock, setClock } from '@dev/client/control';
import { getAuthorizationHeader } from '@dev/client/http';
import { enableTwoStep } from '@dev/client/sms';
import fc from 'fast-check';

import { PHONE_NUMBER, requestCode } from '../../support/builders/account';
import { createExchangeItem, exchangePoints } from '../../support/builders/exchange';
import { createMember } from '../../support/builders/members';
import { createNotice } from '../../support/builders/notices';
import {
  createAdvert,
  createSpot,
  earnKeys,
  QUEST_DATE,
  QUEST_NOON,
  setPrizes,
} from '../../support/builders/quests';
import { ANSWERS, createSurvey, getSurvey } from '../../support/builders/surveys';
import { createShop } from '../../support/builders/town';
import { createMutation, FUZZ_PARAMETERS, FUZZ_TIMEOUT_MS } from './arbitraries';

jest.setTimeout(FUZZ_TIMEOUT_MS);

const idempotencyKey = 'example-key';
const cursor = { instant: '2099-01-01T00:00:00.000Z', id: 'unknown' };

/** One valid request per callable that has input. */
const examples = {
  startSession: () => ({ idempotencyKey }),
  resolvePendingRequest: () => ({ idempotencyKey }),
  listHistory: () => ({ currency: 'points', types: ['payment', 'refund'], cursor: 5 }),
  getShopByQrToken: async () => ({ qrToken: (await createShop()).qrToken }),
  async createPayment() {
    const { id, qrToken } = await createShop();
    return { shopId: id, qrToken, amount: 1, idempotencyKey };
  },
  async createExchange() {
    const { id, pricePoints } = await createExchangeItem({ stock: null });
    return { itemId: id, pricePoints, idempotencyKey };
  },
  listOrders: () => ({ cursor }),
  getOrder: async (member) => ({
    orderId: (await exchangePoints(member, await createExchangeItem())).order.id,
  }),
  async openTreasureBox(member) {
    await earnKeys(member, 3);
    return { prizeTableId: (await setPrizes()).id, idempotencyKey };
  },
  listNotices: async () => ({ senderType: 'shop', shopId: (await createShop()).id, cursor }),
  openNotice: async () => ({ noticeId: (await createNotice()).id }),
  registerDevice: () => ({ pushToken: 'token', platform: 'ios' }),
  updateNotificationSetting: () => ({ category: 'town', isEnabled: false }),
  reportSteps: () => ({ localDate: QUEST_DATE, steps: 3_000 }),
  async startAdvertPlayback() {
    await createAdvert();
    return { quest: 'video' };
  },
  async claimAdvertKey(member) {
    const { durationSeconds } = await createAdvert();
    const playback = await callFunction(member, 'startAdvertPlayback', { quest: 'video' });
    await advanceClock(durationSeconds * 1000);
    return { advertPlaybackId: playback.advertPlaybackId };
  },
  async createCheckIn() {
    const { id, lat, lng } = await createSpot();
    return { spotId: id, lat, lng, accuracyM: 10, idempotencyKey };
  },
  getSurvey: async () => ({ surveyId: (await createSurvey()).id }),
  async submitSurvey(member) {
    const { id, revision } = await getSurvey(member, await createSurvey());
    return { surveyId: id, revision, answers: ANSWERS, idempotencyKey };
  },
  smsStart: () => ({ purpose: 'enable', phoneNumber: PHONE_NUMBER }),
  async smsVerify(member) {
    const code = await requestCode(member, 'enable', PHONE_NUMBER);
    return { purpose: 'enable', code, idempotencyKey };
  },
  async smsDisable(member) {
    await enableTwoStep(member, PHONE_NUMBER);
    return { code: await requestCode(member, 'disable') };
  },
};

/** A new caller and a valid request. A callable that has input must have an example. */
async function createCall(name) {
  await setClock(QUEST_NOON);
  const member = await createMember({ points: 100_000 });
  const hasInput = Object.keys(callables[name].request.shape).length > 0;
  const request = hasInput ? await examples[name](member) : {};
  const caller = name === 'startSession' ? await signInWithPassword(member) : member;
  return { caller, request: { locale: 'ja', ...request } };
}

async function getStatusOfJson(caller, name, dataJson) {
  const response = await fetch(`${addresses.functions}/${name}`, {
    method: 'POST',
    headers: { ...getAuthorizationHeader(caller), 'Content-Type': 'application/json' },
    body: `{"data":${dataJson}}`,
  });
  await response.arrayBuffer();
  return response.status;
}

function getStatus(caller, name, data) {
  return getStatusOfJson(caller, name, JSON.stringify(data ?? null));
}

/** With one key throughout, every request after the first success would stop at the key check. */
function renewKey(request) {
  const hasExampleKey = request?.idempotencyKey === idempotencyKey;
  return hasExampleKey ? { ...request, idempotencyKey: crypto.randomUUID() } : request;
}

describe.each(Object.keys(callables))('%s', (name) => {
  it('accepts the request that the mutations start from', async () => {
    const { caller, request } = await createCall(name);

    expect(await getStatus(caller, name, request)).toBe(200);
  });

  it('survives malformed input', async () => {
    const { caller, request } = await createCall(name);

    const property = fc.asyncProperty(createMutation(request), async (data) => {
      expect(await getStatus(caller, name, renewKey(data))).toBeLessThan(500);
    });

    await fc.assert(property, FUZZ_PARAMETERS);
  });
});

describe.each(['createPayment', 'getTown'])('the decoding of a request to %s', (name) => {
  it.each([
    ['an unknown @type', '{"amount":{"@type":"unknown"}}'],
    ['100,000 levels of arrays', '['.repeat(100_000) + ']'.repeat(100_000)],
  ])('refuses %s', async (_description, dataJson) => {
    expect(await getStatusOfJson(await createMember(), name, dataJson)).toBe(400);
  });
});
