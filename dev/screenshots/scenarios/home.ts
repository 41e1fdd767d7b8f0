import type { Scenarios } from '../phone';

export const scenarios: Scenarios = {
  async home(phone, town) {
    await phone.launch({ member: town.regular, device: { stepCount: 6842 } });
    await phone.capture();
    await phone.scrollToEnd();
    await phone.capture('end');
    await phone.tap('home.memberCard.title');
    await phone.capture('member-card');
  },
  async 'recent-payment'(phone, town) {
    phone.rewrite('getHome', (home) => ({
      ...home,
      wallet: { points: 100_000, keys: 128 },
      unreadNoticeCount: 12,
      recentPayment: {
        transactionNumber: '482109375516',
        shopName: '和菓子 さくら堂',
        amount: 1280,
        balanceAfter: 100_000,
        createdAt: home.serverTime,
      },
    }));
    await phone.launch({ member: town.regular });
  },
  async loading(phone, town) {
    phone.hang('getHome');
    await phone.launch({ member: town.regular });
  },
  async error(phone, town) {
    phone.fail('getHome');
    await phone.launch({ member: town.regular });
  },
  async offline(phone, town) {
    await phone.launch({ member: town.regular });
    phone.fail('getHome');
    await phone.setDevice({ isOnline: false });
    await phone.capture();
    await phone.tap('common.retry');
    await phone.capture('retried');
    await phone.setDevice({ isOnline: true });
    await phone.capture('refresh-failed');
  },
  async crash(phone, town) {
    await phone.launch({ member: town.regular });
    // Without its params, this screen throws while it renders.
    await phone.navigate('Receipt');
    await phone.waitFor('common.crash.title');
  },
  async 'first-use'(phone, town) {
    const wallet = { points: 0, keys: 0 };
    phone.rewrite('getHome', (home) => ({ ...home, wallet, notices: [], unreadNoticeCount: 0 }));
    await phone.launch({ member: town.member, device: { pedometerPermission: 'undetermined' } });
    await phone.scrollToEnd();
  },
  async 'steps-denied'(phone, town) {
    await phone.launch({ member: town.member, device: { pedometerPermission: 'blocked' } });
    await phone.scrollToEnd();
  },
  async 'slow-launch'(phone, town) {
    await phone.launch({ member: town.member });
    // Firebase Auth gives up after 5 seconds in a browser that has no network.
    await phone.page.addInitScript(() =>
      Object.defineProperty(navigator, 'onLine', { value: true }),
    );
    // The reload of the saved user is never answered.
    await phone.page.route(/accounts:lookup/, () => {});
    await phone.page.reload();
    await phone.waitFor('common.tryAgainLater');
  },
};
