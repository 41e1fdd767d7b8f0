import { randomInt, randomUUID } from 'node:crypto';

import { signUpMember, type Member } from '../../client/members';
import { enableTwoStep, getLatestSmsCode } from '../../client/sms';
import type { Scenarios } from '../phone';

// Each run uses a new member and number, because sending is limited for both.
function createMember(): Promise<Member> {
  return signUpMember({ email: `${randomUUID().slice(0, 8)}@example.jp`, password: randomUUID() });
}

function generatePhoneNumber(): string {
  return `090-1234-${randomInt(1000, 10_000)}`;
}

async function createTwoStepMember(): Promise<Member> {
  const member = await createMember();
  await enableTwoStep(member, generatePhoneNumber());
  return member;
}

export const scenarios: Scenarios = {
  async profile(phone, town) {
    await phone.launch({ member: town.regular });
    await phone.navigate('Profile');
    await phone.capture();
    await phone.navigate('Security');
    await phone.capture('security');
    await phone.navigate('ChangePassword');
    await phone.fill('account.password.current', 'wrong-password');
    await phone.fill('account.password.new', 'a-new-password');
    await phone.tap('account.password.submit');
    await phone.waitFor('account.password.wrong');
    await phone.capture('wrong-password');
  },
  async 'profile-states'(phone, town) {
    await phone.launch({ member: town.regular });
    phone.fail('getAccount');
    await phone.navigate('Profile');
    await phone.capture('error');
    phone.hang('getAccount');
    await phone.navigate('Security');
    await phone.capture('loading');
  },
  async 'enable-sms'(phone) {
    await phone.launch({ member: await createMember() });
    await phone.navigate('SmsVerification');
    await phone.capture('number');
    await phone.fill('account.sms.phoneNumber', generatePhoneNumber());
    await phone.tap('account.sms.sendCode');
    await phone.waitFor('account.code.introTitle');
    await phone.fill('account.code.label', await getLatestSmsCode());
    await phone.capture('code');
    await phone.showKeyboard();
    await phone.capture('keyboard');
  },
  async 'disable-sms'(phone) {
    await phone.launch({ member: await createTwoStepMember() });
    await phone.navigate('SmsVerification');
  },
  async 'sign-in-code'(phone) {
    const member = await createTwoStepMember();
    await phone.launch();
    await phone.fill('auth.email', member.email);
    await phone.fill('auth.password', member.password);
    phone.fail('smsStart');
    await phone.tap('auth.signIn.submit');
    await phone.waitFor('common.tryAgainLater');
    await phone.capture('send-failed');
    phone.restore('smsStart');
    await phone.tap('account.code.resend');
    await phone.capture('empty');
    await phone.fill('account.code.label', '123456');
    await phone.tap('account.code.verify');
    await phone.tap('account.code.troubleTitle');
    await phone.capture('wrong');
    await phone.scrollToEnd();
    await phone.capture('help');
  },
  async deletion(phone) {
    const member = await createMember();
    const losses = { wallet: { points: 12_480, keys: 5 }, openOrderCount: 1 };
    phone.rewrite('getAccount', (account) => ({ ...account, ...losses }));
    await phone.launch({ member });
    await phone.navigate('DeleteAccount');
    await phone.capture('summary');
    await phone.fill('auth.password', member.password);
    await phone.tap('account.deletion.continue');
    await phone.waitFor('account.deletion.confirmTitle');
    await phone.capture('confirm');
    phone.fail('deleteAccount');
    await phone.tap('account.deletion.confirm');
    await phone.waitFor('common.tryAgainLater');
    await phone.capture('failed');
    phone.restore('deleteAccount');
    await phone.tap('account.deletion.confirm');
    await phone.waitFor('account.deletion.deleted');
    await phone.capture('done');
  },
  async 'enable-sms-errors'(phone) {
    await phone.launch({ member: await createMember() });
    await phone.navigate('SmsVerification');
    await phone.tap('account.sms.sendCode');
    await phone.capture('invalid-number');
    await phone.fill('account.sms.phoneNumber', generatePhoneNumber());
    phone.fail('smsStart');
    await phone.tap('account.sms.sendCode');
    await phone.waitFor('common.tryAgainLater');
    await phone.capture('send-failed');
    phone.restore('smsStart');
    await phone.tap('account.sms.sendCode');
    await phone.fill('account.code.label', '123456');
    phone.refuse('smsVerify', 'sms_code_void');
    await phone.tap('account.sms.enable');
    await phone.capture('code-void');
    phone.hang('smsStart');
    await phone.tap('account.code.resend');
    await phone.capture('sending');
  },
  async discard(phone, town) {
    await phone.launch({ member: town.regular });
    await phone.navigate('ChangePassword');
    await phone.fill('account.password.new', 'a-new-password');
    await phone.tap('common.back');
    await phone.waitFor('common.discard.title');
  },
};
