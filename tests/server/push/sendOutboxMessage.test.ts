import { updateStandInState } from '@dev/client/control';
import { firestore } from '@functions/database/firestore';
import { devices } from '@functions/push/devices';
import { pushOutbox, queuePushMessage } from '@functions/push/outbox';
import { sendOutboxMessage } from '@functions/push/sendOutboxMessage';
import { DEVICE_PAGE_SIZE } from '@functions/push/sendPage';

import { createMember, creditPoints, getWallet } from '../../support/builders/members';
import { registerDevice } from '../../support/builders/notices';
import { deliverPushMessages } from '../../support/serverPush';

const QUEUED_AT = new Date('2027-03-01T00:00:00Z');
const ACCEPTED = { invalidTokens: [] };

const gateway = { send: jest.fn() };

beforeEach(() => gateway.send.mockReset().mockResolvedValue(ACCEPTED));

function createDevice(memberId, pushToken = `token-${memberId}`) {
  return { memberId, pushToken, platform: 'ios', locale: 'en' };
}

/** Their member ids are `member-0` and so on. */
async function storeDevices(deviceCount) {
  const batch = firestore.batch();
  for (let index = 0; index < deviceCount; index += 1) {
    batch.set(devices.doc(`member-${index}`), createDevice(`member-${index}`));
  }
  await batch.commit();
}

async function queueMessage(memberId = null) {
  const text = { ja: 'ja', en: 'en' };
  const content = {
    memberId,
    category: 'town',
    title: text,
    body: text,
    link: 'machikagi://history',
  };
  const batch = firestore.batch();
  queuePushMessage(batch, content, QUEUED_AT);
  await batch.commit();
  return (await pushOutbox.get()).docs[0].id;
}

function sendMessage(messageId, delayMs = 0) {
  const clock = { getNow: () => new Date(QUEUED_AT.getTime() + delayMs) };
  return sendOutboxMessage(messageId, { clock, pushGateway: gateway });
}

const getPages = () =>
  gateway.send.mock.calls.map(([page]) => page.map(({ pushToken }) => pushToken));
const readDeviceIds = async () => (await devices.get()).docs.map(({ id }) => id);

it('sends to every device once, in pages of 500', async () => {
  await storeDevices(1_001);

  await sendMessage(await queueMessage());

  expect(getPages().map((page) => page.length)).toEqual([500, 500, 1]);
  expect(new Set(getPages().flat()).size).toBe(1_001);
});

it('sends no empty page after exactly 500 devices', async () => {
  await storeDevices(DEVICE_PAGE_SIZE);

  await sendMessage(await queueMessage());

  expect(getPages()).toHaveLength(1);
});

it("sends a member's message to that member alone", async () => {
  await storeDevices(2);

  await sendMessage(await queueMessage('member-1'));

  expect(getPages()).toEqual([['token-member-1']]);
});

it('continues with the failed page on a retry', async () => {
  await storeDevices(DEVICE_PAGE_SIZE + 1);
  const messageId = await queueMessage();
  gateway.send.mockResolvedValueOnce(ACCEPTED).mockRejectedValueOnce(new Error('status=503'));
  await expect(sendMessage(messageId)).rejects.toThrow('status=503');

  await sendMessage(messageId);

  expect(getPages().map((page) => page.length)).toEqual([500, 1, 1]);
});

it('ignores a second event for a sent message', async () => {
  await storeDevices(1);
  const messageId = await queueMessage();
  await sendMessage(messageId);

  await sendMessage(messageId);

  expect(getPages()).toHaveLength(1);
});

it('rejects a second event while the first is sending', async () => {
  await storeDevices(1);
  const messageId = await queueMessage();
  let secondError;
  gateway.send.mockImplementationOnce(async () => {
    secondError = await sendMessage(messageId).catch((error) => error);
    return ACCEPTED;
  });

  await sendMessage(messageId);

  expect(secondError.message).toContain('lockedUntil');
  expect(getPages()).toHaveLength(1);
});

it('takes over the expired lock of an invocation that crashed', async () => {
  await storeDevices(1);
  const messageId = await queueMessage();
  await pushOutbox.doc(messageId).update({ lockedUntil: '2027-03-01T00:01:00.000Z' });

  await sendMessage(messageId, 60_000);

  expect(getPages()).toHaveLength(1);
});

it('abandons a message after 24 hours', async () => {
  await storeDevices(1);

  await sendMessage(await queueMessage(), 24 * 60 * 60_000);

  expect(getPages()).toEqual([]);
});

it('removes a device whose token the gateway reports as invalid', async () => {
  await storeDevices(2);
  gateway.send.mockResolvedValue({ invalidTokens: ['token-member-0'] });

  await sendMessage(await queueMessage());

  expect(await readDeviceIds()).toEqual(['member-1']);
});

it('keeps a device that registered a new token during the send', async () => {
  await storeDevices(1);
  gateway.send.mockImplementation(async () => {
    await devices.doc('member-0').set(createDevice('member-0', 'new-token'));
    return { invalidTokens: ['token-member-0'] };
  });

  await sendMessage(await queueMessage());

  expect(await readDeviceIds()).toEqual(['member-0']);
});

it('credits points while the gateway is failing', async () => {
  const member = await createMember();
  await registerDevice(member);
  await updateStandInState({ isPushFailing: true });

  await creditPoints(member, 100);

  await expect(deliverPushMessages()).rejects.toThrow('isPushFailing');
  expect((await getWallet(member)).points).toBe(100);
});
