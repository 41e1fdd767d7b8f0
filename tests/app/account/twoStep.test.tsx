import { screen } from '@testing-library/react-native';
import Encoding from 'encoding-japanese';
import { AccessibilityInfo } from 'react-native';

import { advanceClock, setClock, updateStandInState } from '@dev/client/control';
import { getLatestSmsCode } from '@dev/client/sms';

import { fillField, openMenu, submitCode } from '../../support/app/accountActions';
import { getButton, getHomeBalance, pressButton } from '../../support/app/screenActions';
import { submitSignIn } from '../../support/app/signInActions';
import {
  createTwoStepMember,
  createWrongCode,
  getSmsRecipients,
  PHONE_E164,
  PHONE_NUMBER,
} from '../../support/builders/account';
import { createMember } from '../../support/builders/members';
import { updateSettings } from '../../support/builders/town';
import { network, renderApp } from '../../support/renderApp';

async function openCodeScreen(member) {
  const phone = await renderApp();
  await submitSignIn(phone, member);
  await phone.waitForRoute('SignInCode');
  return phone;
}

async function openSmsSettings(member) {
  const phone = await renderApp({ member });
  await openMenu(phone, 'Security', 'SMS verification');
  return phone;
}

async function submitPhoneNumber(phone, phoneNumber) {
  fillField('Mobile number', phoneNumber);
  await pressButton(phone, 'Send code');
}

describe('the sign-in code', () => {
  let member;

  beforeEach(async () => {
    await setClock('2027-03-01T09:00:00+09:00');
    member = await createTwoStepMember();
  });

  it.each([
    ['full-width digits', (code) => Encoding.toZenkakuCase(code)],
    ['a pasted space', (code) => `${code.slice(0, 3)} ${code.slice(3)}`],
  ])('is accepted with %s', async (_name, formatCode) => {
    const phone = await openCodeScreen(member);

    await submitCode(phone, formatCode(await getLatestSmsCode()));

    await phone.waitForRoute('Home');
    expect(network.getCallCount('smsVerify')).toBe(1);
  });

  it('does not spend a try on 5 digits', async () => {
    const phone = await openCodeScreen(member);

    await submitCode(phone, '12345');

    expect(screen.getByText('Enter the 6 digits of the code.')).toBeOnTheScreen();
    expect(network.getCallCount('smsVerify')).toBe(0);
  });

  it('cannot be skipped by killing the app', async () => {
    const phone = await openCodeScreen(member);

    await phone.restart();

    expect(phone.getRouteName()).toBe('SignIn');
    expect(network.getCallCount('getHome')).toBe(0);
  });

  it('still works after the app was killed and the password entered again', async () => {
    const phone = await openCodeScreen(member);
    const code = await getLatestSmsCode();
    await phone.restart();
    await submitSignIn(phone, member);
    await phone.waitForRoute('SignInCode');

    await submitCode(phone, code);

    expect(phone.getRouteName()).toBe('Home');
  });

  it('signs in on a retry after the response was lost', async () => {
    const phone = await openCodeScreen(member);
    network.dropResponse('smsVerify', { times: 1 });
    await submitCode(phone, await getLatestSmsCode());
    await screen.findByText('Try again later');

    await pressButton(phone, 'Verify');

    expect(phone.getRouteName()).toBe('Home');
  });

  it('says "Try again later" and offers to resend when the gateway fails', async () => {
    await updateStandInState({ isSmsFailing: true });

    await openCodeScreen(member);

    expect(await screen.findByText('Try again later')).toBeOnTheScreen();
    expect(getButton('Send a new code')).toBeEnabled();
  });

  it('announces to screen readers that it was sent', async () => {
    await openCodeScreen(member);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'The code has been sent',
    );
  });

  it('cannot be resent during the countdown', async () => {
    await openCodeScreen(member);

    expect(getButton(/^Resend in \d+s$/)).toBeDisabled();
  });

  it('can be resent when the countdown ends', async () => {
    const phone = await openCodeScreen(member);
    await pressButton(phone, 'Cancel');
    await advanceClock(59_000);

    await pressButton(phone, 'Sign in');

    expect(await screen.findByRole('button', { name: 'Send a new code' })).toBeEnabled();
  });

  it('can be replaced at once after it has expired', async () => {
    const phone = await openCodeScreen(member);
    await advanceClock(5 * 60_000);
    await submitCode(phone, await getLatestSmsCode());
    await screen.findByText('This code can no longer be used. Please ask for a new one.');

    await pressButton(phone, 'Send a new code');
    await submitCode(phone, await getLatestSmsCode());

    expect(phone.getRouteName()).toBe('Home');
  });

  it('tells a member who gets no SMS whom to call', async () => {
    await updateSettings({ contactPhone: '0000-00-0000' });
    const phone = await openCodeScreen(member);

    await pressButton(phone, 'Not getting the code?');

    expect(await screen.findByRole('button', { name: '0000-00-0000' })).toBeOnTheScreen();
  });
});

describe('turning two-step on', () => {
  it('shows it as on after the code', async () => {
    const phone = await openSmsSettings(await createMember());
    await submitPhoneNumber(phone, PHONE_NUMBER);

    await submitCode(phone, await getLatestSmsCode(), 'Turn on');

    await phone.waitForRoute('Security');
    expect(getButton('SMS verification')).toHaveAccessibilityValue({ text: 'On' });
  });

  it('accepts a full-width phone number', async () => {
    const phone = await openSmsSettings(await createMember());

    await submitPhoneNumber(phone, '０９０－１２３４－５６７８');

    expect(await getSmsRecipients()).toEqual([PHONE_E164]);
  });

  it('refuses a landline and keeps what was typed', async () => {
    const phone = await openSmsSettings(await createMember());

    await submitPhoneNumber(phone, '03-1234-5678');

    expect(screen.getByText('Enter a mobile number that can receive SMS.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Mobile number')).toHaveDisplayValue('03-1234-5678');
  });

  it('says "Try again later" when the gateway fails', async () => {
    const phone = await openSmsSettings(await createMember());
    await updateStandInState({ isSmsFailing: true });

    await submitPhoneNumber(phone, PHONE_NUMBER);

    expect(await screen.findByText('Try again later')).toBeOnTheScreen();
  });
});

describe('turning two-step off', () => {
  let member;
  let phone;

  beforeEach(async () => {
    member = await createTwoStepMember({ points: 120 });
    phone = await openSmsSettings(member);
  });

  it('warns about changing the number', () => {
    expect(screen.getByText('Before you change your number')).toBeOnTheScreen();
  });

  it('shows it as off after the code', async () => {
    await pressButton(phone, 'Send a code to turn off');

    await submitCode(phone, await getLatestSmsCode(), 'Turn off');

    await phone.waitForRoute('Security');
    expect(getButton('SMS verification')).toHaveAccessibilityValue({ text: 'Off' });
  });

  it('lets the next phone sign in without a code', async () => {
    await pressButton(phone, 'Send a code to turn off');
    await submitCode(phone, await getLatestSmsCode(), 'Turn off');
    await phone.waitForRoute('Security');
    const newPhone = await renderApp();

    await submitSignIn(newPhone, member);

    await newPhone.waitForRoute('Home');
    expect(getHomeBalance()).toHaveAccessibleName('120 P');
  });

  it('refuses a wrong code', async () => {
    await pressButton(phone, 'Send a code to turn off');

    await submitCode(phone, createWrongCode(await getLatestSmsCode()), 'Turn off');

    expect(screen.getByText('The code is not correct. Tries left: 4.')).toBeOnTheScreen();
  });
});
