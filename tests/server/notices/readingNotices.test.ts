import { callFunction } from '@dev/client/callables';
import { advanceClock, setClock } from '@dev/client/control';
import { FEED_LENGTH } from '@functions/notices/noticeFeed';
import { noticeReads } from '@functions/notices/noticeReads';

import { createMember } from '../../support/builders/members';
import { createNotice, createNotices } from '../../support/builders/notices';
import { callAsTown, createShop } from '../../support/builders/town';

let member;

beforeEach(async () => {
  member = await createMember();
});

const getHome = (caller = member) => callFunction(caller, 'getHome', {});
const listNotices = (request = {}) => callFunction(member, 'listNotices', request);
const openNotice = ({ id }) => callFunction(member, 'openNotice', { noticeId: id });
const getTitles = ({ notices }) => notices.map((notice) => notice.title);

describe('getHome', () => {
  it('returns the three newest notices', async () => {
    await createNotices(4);

    expect(getTitles(await getHome())).toEqual(['Notice 4', 'Notice 3', 'Notice 2']);
  });

  it('counts the unread notices beyond those three', async () => {
    await createNotices(4);

    expect((await getHome()).unreadNoticeCount).toBe(4);
  });

  it('sorts a backdated notice by its date', async () => {
    await createNotice({ title: 'Today' });
    await createNotice({ title: 'Backdated', publishedAt: '2020-01-01T09:00:00+09:00' });

    expect(getTitles(await getHome())).toEqual(['Today', 'Backdated']);
  });

  it('orders notices of the same instant as the list does', async () => {
    await createNotices(3, { publishedAt: '2025-01-01T00:00:00Z' });

    expect((await getHome()).notices).toEqual((await listNotices()).notices);
  });

  it('replaces a withdrawn notice with the next one', async () => {
    const notices = await createNotices(4);

    await callAsTown('POST', `/v1/notices/${notices[3].id}/deactivate`);

    const home = await getHome();
    expect(getTitles(home)).toEqual(['Notice 3', 'Notice 2', 'Notice 1']);
    expect(home.unreadNoticeCount).toBe(3);
  });

  it('shows an edited title', async () => {
    const notice = await createNotice();

    await callAsTown('PATCH', `/v1/notices/${notice.id}`, { title: 'Corrected' });

    expect(getTitles(await getHome())).toEqual(['Corrected']);
  });

  it('counts only the newest 100 notices', async () => {
    await createNotices(FEED_LENGTH + 1);

    expect((await getHome()).unreadNoticeCount).toBe(100);
  }, 180_000);
});

describe('listNotices', () => {
  it('neither repeats nor skips a notice when one is published between pages', async () => {
    await createNotices(22);
    const firstPage = await listNotices();
    await createNotice({ title: 'Newest' });

    const secondPage = await listNotices({ cursor: firstPage.nextCursor });

    expect(firstPage.notices).toHaveLength(20);
    expect(getTitles(secondPage)).toEqual(['Notice 2', 'Notice 1']);
    expect(secondPage.nextCursor).toBeNull();
  });

  it('pages through notices that share one instant', async () => {
    await createNotices(21, { publishedAt: '2025-01-01T00:00:00Z' });
    const firstPage = await listNotices();

    const secondPage = await listNotices({ cursor: firstPage.nextCursor });

    expect(new Set([...getTitles(firstPage), ...getTitles(secondPage)]).size).toBe(21);
  });

  it('filters by the type of sender', async () => {
    await createNotice({ title: 'From the town' });
    await createNotice({ title: 'From a shop', shopId: (await createShop()).id });

    expect(getTitles(await listNotices({ senderType: 'town' }))).toEqual(['From the town']);
  });

  it("lists one shop's notices with its name", async () => {
    const shop = await createShop({ name: 'Sakura Sweets' });
    await createNotice({ title: 'Ours', shopId: shop.id });
    await createNotice({ title: 'Theirs', shopId: (await createShop()).id });

    expect((await listNotices({ shopId: shop.id })).notices).toMatchObject([
      { title: 'Ours', senderType: 'shop', shopName: 'Sakura Sweets', isRead: false },
    ]);
  });

  it('rejects a cursor whose id is a path', async () => {
    const cursor = { instant: '2025-01-01T00:00:00.000Z', id: 'a/b' };

    await expect(listNotices({ cursor })).rejects.toMatchObject({ reason: 'invalid_input' });
  });
});

describe('openNotice', () => {
  it('returns the body and the image', async () => {
    const content = { body: 'Line 1\nLine 2', imageUrl: 'https://example.jp/flyer.png' };

    expect((await openNotice(await createNotice(content))).notice).toMatchObject(content);
  });

  it('marks only that notice as read', async () => {
    const [older] = await createNotices(2);

    const { unreadNoticeCount } = await openNotice(older);

    expect(unreadNoticeCount).toBe(1);
    expect((await listNotices()).notices.map((notice) => notice.isRead)).toEqual([false, true]);
  });

  it('leaves the notice unread for other members', async () => {
    const otherMember = await createMember();

    await openNotice(await createNotice());

    expect((await getHome(otherMember)).unreadNoticeCount).toBe(1);
  });

  it('stores one mark however often a notice is opened', async () => {
    const notice = await createNotice();

    await openNotice(notice);
    await openNotice(notice);

    expect((await noticeReads.doc(member.uid).get()).data().noticeIds).toEqual([notice.id]);
  });

  it('drops the oldest mark beyond 1,000', async () => {
    const noticeIds = Array.from({ length: 1_000 }, (_, index) => `notice-${index}`);
    await noticeReads.doc(member.uid).set({ allReadAt: null, noticeIds });
    const notice = await createNotice();

    await openNotice(notice);

    const marks = (await noticeReads.doc(member.uid).get()).data();
    expect(marks.noticeIds).toEqual([...noticeIds.slice(1), notice.id]);
  });

  it('rejects a withdrawn notice', async () => {
    const notice = await createNotice();
    await callAsTown('POST', `/v1/notices/${notice.id}/deactivate`);

    await expect(openNotice(notice)).rejects.toMatchObject({ reason: 'notice_not_found' });
  });
});

describe('markAllNoticesRead', () => {
  it('marks every published notice as read', async () => {
    await createNotices(2);

    await callFunction(member, 'markAllNoticesRead', {});

    expect((await getHome()).unreadNoticeCount).toBe(0);
  });

  it('leaves a later notice unread, even a backdated one', async () => {
    await setClock('2027-03-01T09:00:00+09:00');
    await callFunction(member, 'markAllNoticesRead', {});
    await advanceClock(1);

    await createNotice({ publishedAt: '2020-01-01T09:00:00+09:00' });

    expect((await getHome()).unreadNoticeCount).toBe(1);
  });
});
