import { callAdmin } from '@dev/client/admin';
import { callFunction } from '@dev/client/callables';
import { runSchedules, setClock } from '@dev/client/control';
import functions from '@dev/functions/index';

import { createMember } from '../../support/builders/members';
import { createNotice, registerDevice } from '../../support/builders/notices';
import { createShopOperator } from '../../support/builders/operators';
import { callAsTown, createEvent, createShop } from '../../support/builders/town';
import { findAuditEntries } from '../../support/serverDocuments';
import { deliverPushMessages } from '../../support/serverPush';

const CONTENT = { title: 'New sweets', body: 'From today.' };

let member;

beforeEach(async () => {
  await setClock('2027-03-01T09:00:00+09:00');
  member = await createMember();
  await registerDevice(member);
});

const listNotices = async () => (await callFunction(member, 'listNotices', {})).notices;
const openNotice = ({ id }) => callFunction(member, 'openNotice', { noticeId: id });

it('pushes a town notice with its link', async () => {
  const notice = await createNotice({ title: 'Road closure' });

  expect(await deliverPushMessages()).toEqual([
    {
      pushToken: `token-${member.uid}`,
      platform: 'ios',
      title: 'News from the town',
      body: 'Road closure',
      link: `machikagi://notices/${notice.id}`,
    },
  ]);
});

it("pushes a shop's notice under the shop's name", async () => {
  await createNotice({ shopId: (await createShop({ name: 'Sakura Sweets' })).id });

  expect(await deliverPushMessages()).toMatchObject([{ title: 'Sakura Sweets' }]);
});

it('does not push an edit', async () => {
  const notice = await createNotice();

  await callAsTown('PATCH', `/v1/notices/${notice.id}`, { title: 'Corrected' });

  expect(await deliverPushMessages()).toHaveLength(1);
});

it('audits the publication', async () => {
  const notice = await createNotice(CONTENT);

  expect(await findAuditEntries('targetId', notice.id)).toMatchObject([
    { action: 'POST /v1/notices', details: CONTENT },
  ]);
});

it.each([
  ['title', { title: ' ' }],
  ['body', { body: 'x'.repeat(5_001) }],
  ['imageUrl', { imageUrl: 'javascript:alert(1)' }],
  ['publishedAt', { publishedAt: '2027-03-01' }],
  ['status', { status: 'published' }],
])('rejects an invalid %s', async (field, fields) => {
  await expect(createNotice(fields)).rejects.toMatchObject({ status: 400, field });
});

it('rejects a notice from a deactivated shop', async () => {
  const shop = await createShop({ active: false });

  await expect(createNotice({ shopId: shop.id })).rejects.toMatchObject({
    reason: 'record_inactive',
  });
});

describe('a notice dated in the future', () => {
  const PUBLISHED_AT = '2027-03-02T08:00:00+09:00';
  let notice;

  beforeEach(async () => {
    notice = await createNotice({ publishedAt: PUBLISHED_AT });
  });

  describe('one second before its time', () => {
    beforeEach(async () => {
      await setClock('2027-03-02T07:59:59+09:00');
      await runSchedules();
    });

    it('is not listed', async () => {
      expect(await listNotices()).toEqual([]);
    });

    it('is not counted as unread', async () => {
      expect((await callFunction(member, 'getHome', {})).unreadNoticeCount).toBe(0);
    });

    it('is not pushed', async () => {
      expect(await deliverPushMessages()).toEqual([]);
    });
  });

  it('cannot be opened by its id', async () => {
    await expect(openNotice(notice)).rejects.toMatchObject({ reason: 'notice_not_found' });
  });

  it('is published by the scheduled function at its time', async () => {
    await setClock(PUBLISHED_AT);

    await functions.publishScheduledNotices.run({});

    expect((await callFunction(member, 'getHome', {})).notices).toMatchObject([{ id: notice.id }]);
  });

  it('is pushed once when two runs overlap', async () => {
    await setClock(PUBLISHED_AT);

    await Promise.all([runSchedules(), runSchedules()]);

    expect(await deliverPushMessages()).toHaveLength(1);
  });

  it('never appears once it is withdrawn', async () => {
    await callAsTown('POST', `/v1/notices/${notice.id}/deactivate`);
    await setClock(PUBLISHED_AT);

    await runSchedules();

    expect(await listNotices()).toEqual([]);
  });
});

it('does not push again when a published notice is postponed', async () => {
  const notice = await createNotice();
  await callAsTown('PATCH', `/v1/notices/${notice.id}`, {
    publishedAt: '2027-03-01T10:00:00+09:00',
  });
  await setClock('2027-03-01T10:00:00+09:00');

  await runSchedules();

  expect(await listNotices()).toHaveLength(1);
  expect(await deliverPushMessages()).toHaveLength(1);
});

describe('a shop operator', () => {
  let shop;
  let operator;

  beforeEach(async () => {
    shop = await createShop();
    operator = await createShopOperator(shop);
  });

  it('publishes for their own shop', async () => {
    await callAdmin(operator, 'POST', '/v1/notices', { ...CONTENT, shopId: shop.id });

    expect(await listNotices()).toMatchObject([{ title: 'New sweets', senderType: 'shop' }]);
  });

  it('cannot publish as the town', async () => {
    await expect(callAdmin(operator, 'POST', '/v1/notices', CONTENT)).rejects.toMatchObject({
      reason: 'shop_forbidden',
    });
  });

  it('cannot publish for another shop', async () => {
    const notice = { ...CONTENT, shopId: (await createShop()).id };

    await expect(callAdmin(operator, 'POST', '/v1/notices', notice)).rejects.toMatchObject({
      reason: 'shop_forbidden',
    });
  });

  it.each([
    ['GET', '', undefined],
    ['PATCH', '', CONTENT],
    ['POST', '/deactivate', undefined],
  ])("cannot %s the town's notice%s", async (method, suffix, body) => {
    const { id } = await createNotice();

    await expect(
      callAdmin(operator, method, `/v1/notices/${id}${suffix}`, body),
    ).rejects.toMatchObject({ reason: 'shop_forbidden' });
  });

  it("lists their own shop's notices", async () => {
    await createNotice();
    const { id } = await createNotice({ shopId: shop.id });

    const page = await callAdmin(operator, 'GET', `/v1/notices?shopId=${shop.id}`);

    expect(page.records).toMatchObject([{ id }]);
  });

  it('cannot list every notice', async () => {
    await expect(callAdmin(operator, 'GET', '/v1/notices')).rejects.toMatchObject({ status: 403 });
  });

  it('cannot restore a withdrawn notice by editing it', async () => {
    const { id } = await createNotice({ shopId: shop.id });
    await callAsTown('POST', `/v1/notices/${id}/deactivate`);

    await callAdmin(operator, 'PATCH', `/v1/notices/${id}`, CONTENT);

    expect(await listNotices()).toEqual([]);
  });
});

describe("an event's notice", () => {
  const EVENT = {
    name: 'River Clean-up',
    kind: 'volunteer',
    startsAt: '2027-04-04T00:00:00.000Z',
    venue: 'Riverside Park',
    rewardPoints: 500,
  };
  let event;
  let notice;

  beforeEach(async () => {
    event = await createEvent(EVENT);
    notice = await callAsTown('POST', `/v1/events/${event.id}/notice`, { body: 'Bring gloves.' });
  });

  it('is a town notice with the date, venue and reward', async () => {
    expect((await openNotice(notice)).notice).toMatchObject({
      senderType: 'town',
      title: 'River Clean-up',
      event: EVENT,
    });
  });

  it('follows a change of venue', async () => {
    await callAsTown('PATCH', `/v1/events/${event.id}`, { venue: 'Town Hall' });

    expect((await openNotice(notice)).notice.event.venue).toBe('Town Hall');
  });

  it('promises no reward once the event is deactivated', async () => {
    await callAsTown('POST', `/v1/events/${event.id}/deactivate`);

    expect((await openNotice(notice)).notice.event).toBeNull();
  });
});
