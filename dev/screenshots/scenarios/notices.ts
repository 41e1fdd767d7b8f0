import type { Phone, Scenarios } from '../phone';

const NO_NOTICES = { notices: [], nextCursor: null, unreadNoticeCount: 0 };

async function openNotices(phone: Phone, ...options: Parameters<Phone['launch']>): Promise<void> {
  await phone.launch(...options);
  await phone.navigate('Tabs', { screen: 'Notices' });
}

export const scenarios: Scenarios = {
  async list(phone, town) {
    await phone.launch({ member: town.member });
    await phone.scrollToEnd();
    await phone.capture('home');
    await phone.navigate('Tabs', { screen: 'Notices' });
    await phone.capture('all');
    await phone.emitPush({
      title: '和菓子 さくら堂',
      body: 'いちご大福はじめました',
      link: null,
      wasTapped: false,
    });
    await phone.capture('push');
  },
  // Another member than in `list`, because opening a notice removes its unread dot.
  async detail(phone, town) {
    await openNotices(phone, { member: town.regular });
    await phone.tapText('朝のウォーキング参加者募集');
    await phone.capture('event');
    await phone.scrollToEnd();
    await phone.capture('event-end');
    await phone.tap('common.back');
    await phone.tapText('いちご大福はじめました');
    await phone.capture('shop');
    await phone.tap('notices.openShop');
    await phone.scrollToEnd();
    await phone.capture('shop-card');
    await phone.navigate('NoticeDetail', { noticeId: 'withdrawn' });
    await phone.capture('not-found');
    phone.hang('openNotice');
    await phone.navigate('NoticeDetail', { noticeId: 'slow' });
    await phone.capture('loading');
  },
  async states(phone, town) {
    phone.fail('listNotices');
    await openNotices(phone, { member: town.member });
    await phone.capture('error');
    phone.respond('listNotices', NO_NOTICES);
    await phone.tap('common.retry');
    await phone.capture('empty');
  },
  async permission(phone, town) {
    await openNotices(phone, {
      member: town.member,
      device: { pushPermission: 'undetermined', promptAnswer: 'blocked' },
    });
    await phone.capture('request');
    await phone.tap('push.request.action');
    await phone.navigate('NotificationSettings');
    await phone.capture('blocked');
  },
  async settings(phone, town) {
    phone.respond('getNotificationSettings', {
      settings: { town: true, shops: false, points: true },
    });
    await phone.launch({ member: town.member });
    await phone.navigate('NotificationSettings');
  },
  async loading(phone, town) {
    phone.hang('listNotices');
    await openNotices(phone, { member: town.member });
  },
  async noMatch(phone, town) {
    phone.respond('listNotices', { notices: [], nextCursor: null, unreadNoticeCount: 0 });
    await openNotices(phone, { member: town.member });
    await phone.tap('notices.filters.town');
  },
  async imageError(phone, town) {
    phone.rewrite('openNotice', (response) => ({
      ...response,
      notice: { ...response.notice, imageUrl: 'data:image/png;base64,AA==' },
    }));
    await openNotices(phone, { member: town.regular });
    await phone.tapText('いちご大福はじめました');
  },
  async settingsError(phone, town) {
    phone.fail('getNotificationSettings');
    await phone.launch({ member: town.member });
    await phone.navigate('NotificationSettings');
  },
};
