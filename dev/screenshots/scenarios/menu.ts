import type { Scenarios } from '../phone';

export const scenarios: Scenarios = {
  async menu(phone, town) {
    await phone.launch({ member: town.regular });
    await phone.navigate('Tabs', { screen: 'Menu' });
    await phone.capture('top');
    await phone.scrollToEnd();
    await phone.capture('end');
    phone.fail('endSession');
    await phone.tap('menu.signOut.label');
    await phone.capture('sign-out');
    await phone.tap('menu.signOut.label');
    await phone.capture('sign-out-failed');
  },
  async settings(phone, town) {
    await phone.launch({ member: town.regular });
    await phone.navigate('Language');
    await phone.capture('language');
    await phone.navigate('Theme');
    await phone.capture('theme');
  },
  async support(phone, town) {
    await phone.launch({ member: town.regular });
    await phone.navigate('Help');
    await phone.capture('help');
    await phone.scrollToEnd();
    await phone.capture('help-end');
    await phone.navigate('Contact');
    await phone.capture('contact');
  },
  async 'sign-out-busy'(phone, town) {
    await phone.launch({ member: town.regular });
    await phone.navigate('Tabs', { screen: 'Menu' });
    phone.hang('endSession');
    await phone.tap('menu.signOut.label');
    await phone.waitFor('menu.signOut.title');
    await phone.tap('menu.signOut.label');
  },
  async unloaded(phone, town) {
    phone.fail('getHome');
    await phone.launch({ member: town.regular });
    await phone.navigate('Tabs', { screen: 'Menu' });
    await phone.capture('menu');
    await phone.navigate('Contact');
    await phone.capture('contact-error');
    phone.hang('getHome');
    await phone.tap('common.retry');
    await phone.capture('contact-loading');
  },
  async 'contact-empty'(phone, town) {
    const emptyContact = {
      contactName: '',
      contactPhone: '',
      contactEmail: '',
      contactHours: '',
      termsUrl: null,
    };
    phone.rewrite('getHome', (home) => ({ ...home, town: { ...home.town, ...emptyContact } }));
    await phone.launch({ member: town.regular });
    await phone.navigate('Contact');
  },
};
