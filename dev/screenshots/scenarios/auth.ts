import type { RefusalReason } from '@contract/refusals';

import type { DemoTown } from '../../demoTown/demoTown';
import logins from '../../logins.json';
import type { Phone, Scenarios } from '../phone';

async function fillLogin(phone: Phone, password: string): Promise<void> {
  await phone.fill('auth.email', logins.member.email);
  await phone.fill('auth.password', password);
}

async function launchRefused(phone: Phone, town: DemoTown, reason: RefusalReason): Promise<void> {
  phone.refuse('getHome', reason);
  await phone.launch({ member: town.member });
  await phone.waitFor('auth.signIn.submit');
}

export const scenarios: Scenarios = {
  async 'sign-in'(phone) {
    await phone.launch();
    await fillLogin(phone, 'wrong-password');
    await phone.capture('filled');
    await phone.tap('auth.signIn.submit');
    await phone.waitFor('auth.errors.wrongCredentials');
    await phone.capture('wrong-password');
    phone.hang('startSession');
    await fillLogin(phone, logins.member.password);
    await phone.tap('auth.signIn.submit');
    await phone.capture('busy');
  },
  async keyboard(phone) {
    await phone.launch();
    await phone.showKeyboard();
    await phone.scrollToEnd();
    await phone.capture('sign-in');
    await phone.tap('auth.signIn.signUp');
    await phone.scrollToEnd();
    await phone.capture('sign-up');
  },
  moved: (phone, town) => launchRefused(phone, town, 'session_replaced'),
  frozen: (phone, town) => launchRefused(phone, town, 'account_frozen'),
  async 'sign-up'(phone) {
    await phone.launch();
    await phone.tap('auth.signIn.signUp');
    await phone.capture('empty');
    await phone.tap('auth.signUp.submit');
    await phone.capture('invalid');
    await fillLogin(phone, 'another-password');
    await phone.tap('auth.signUp.submit');
    await phone.waitFor('auth.errors.emailInUse');
    await phone.capture('email-in-use');
  },
  async 'forgot-password'(phone) {
    await phone.launch();
    await phone.fill('auth.email', logins.member.email);
    await phone.tap('auth.signIn.forgotPassword');
    await phone.capture('form');
    await phone.tap('auth.reset.submit');
    await phone.waitFor('auth.reset.sentTitle');
    await phone.capture('sent');
  },
};
