import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { addresses, PROJECT_ID } from '@dev/client/addresses';
import { requestJson } from '@dev/client/http';

import { fillField } from '../../support/app/accountActions';
import { getHomeBalance, pressButton } from '../../support/app/screenActions';
import { submitSignIn, submitSignUp } from '../../support/app/signInActions';
import { createMember } from '../../support/builders/members';
import { createLogin } from '../../support/builders/operators';
import { updateSettings } from '../../support/builders/town';
import { network, renderApp } from '../../support/renderApp';

const WRONG_CREDENTIALS = 'The e-mail address or password is not correct.';

async function listResetRecipients() {
  const url = `${addresses.auth}/emulator/v1/projects/${PROJECT_ID}/oobCodes`;
  const { oobCodes } = await requestJson(url, { method: 'GET' });
  return oobCodes.map(({ email }) => email);
}

async function requestPasswordReset(phone, email) {
  fillField('E-mail address', email);
  await pressButton(phone, 'Forgot your password?');
  await pressButton(phone, 'Send e-mail');
}

describe('sign-in', () => {
  it.each([' Hana@Example.jp ', 'ｈａｎａ＠ｅｘａｍｐｌｅ．ｊｐ'])(
    'treats %j as the plain address',
    async (email) => {
      const member = await createMember({ email: 'hana@example.jp', points: 120 });
      const phone = await renderApp();

      await submitSignIn(phone, { email, password: member.password });

      await phone.waitForRoute('Home');
      expect(getHomeBalance()).toHaveAccessibleName('120 P');
    },
  );

  it('refuses a wrong password', async () => {
    const member = await createMember();
    const phone = await renderApp();

    await submitSignIn(phone, { email: member.email, password: 'wrong-password' });

    expect(await screen.findByText(WRONG_CREDENTIALS)).toBeOnTheScreen();
  });

  it('answers an unknown address as it answers a wrong password', async () => {
    const phone = await renderApp();

    await submitSignIn(phone, createLogin());

    expect(await screen.findByText(WRONG_CREDENTIALS)).toBeOnTheScreen();
  });

  it('marks each invalid field', async () => {
    const phone = await renderApp();

    await submitSignIn(phone, { email: 'hana', password: '' });

    expect(screen.getByText('Enter a valid e-mail address.')).toBeOnTheScreen();
    expect(screen.getByText('Enter your password.')).toBeOnTheScreen();
  });

  it('stays signed out after a restart when no session was started', async () => {
    const member = await createMember();
    const phone = await renderApp();
    network.respondWithStatus('startSession', 503);
    await submitSignIn(phone, member);

    await phone.restart();

    expect(phone.getRouteName()).toBe('SignIn');
  });

  it('stays signed in across a restart', async () => {
    const member = await createMember({ points: 120 });
    const phone = await renderApp();
    await submitSignIn(phone, member);
    await phone.waitForRoute('Home');

    await phone.restart();

    expect(getHomeBalance()).toHaveAccessibleName('120 P');
  });
});

describe('sign-up', () => {
  it('refuses a password of 7 characters before sending it', async () => {
    const phone = await renderApp();

    await submitSignUp(phone, { email: 'hana@example.jp', password: '1234567' });

    expect(screen.getByText('The password must have 8 to 128 characters.')).toBeOnTheScreen();
    expect(network.getCallCount('accounts:signUp')).toBe(0);
  });

  it('accepts a password of 8 characters', async () => {
    const phone = await renderApp();

    await submitSignUp(phone, { email: 'hana@example.jp', password: '12345678' });

    await phone.waitForRoute('Home');
    expect(getHomeBalance()).toHaveAccessibleName('0 P');
  });

  it("refuses another member's address", async () => {
    const { email } = await createMember();
    const phone = await renderApp();

    await submitSignUp(phone, { email, password: 'another-password' });

    expect(await screen.findByText(/^This e-mail address is already registered/)).toBeOnTheScreen();
  });

  it('succeeds on a second attempt after startSession failed', async () => {
    const phone = await renderApp();
    network.respondWithStatus('startSession', 503, { times: 1 });
    await submitSignUp(phone, createLogin());
    await screen.findByText('Try again later');

    await pressButton(phone, 'Create account');

    await phone.waitForRoute('Home');
    expect(getHomeBalance()).toHaveAccessibleName('0 P');
  });

  it("opens the town's terms", async () => {
    await updateSettings({ termsUrl: 'https://example.jp/terms' });
    const phone = await renderApp();
    await pressButton(phone, 'Create an account');

    await pressButton(phone, 'Read the terms of use');

    expect(Linking.openURL).toHaveBeenCalledWith('https://example.jp/terms');
  });
});

describe('forgot password', () => {
  it('sends a reset e-mail to the address typed on the sign-in screen', async () => {
    const { email } = await createMember();
    const phone = await renderApp();

    await requestPasswordReset(phone, email);

    expect(await screen.findByText('Check your inbox')).toBeOnTheScreen();
    expect(await listResetRecipients()).toContain(email);
  });

  it('does not reveal that an address is unknown', async () => {
    const phone = await renderApp();

    await requestPasswordReset(phone, 'unknown@example.jp');

    expect(await screen.findByText('Check your inbox')).toBeOnTheScreen();
  });

  it('says "Try again later" when the request fails', async () => {
    const phone = await renderApp();
    network.dropRequest('accounts:sendOobCode');

    await requestPasswordReset(phone, 'hana@example.jp');

    expect(await screen.findByText('Try again later')).toBeOnTheScreen();
  });
});
