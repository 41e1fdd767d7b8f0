import { screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { formatDigitGroups } from '@/utils/formatNumber';
import { signInWithPassword } from '@dev/client/auth';
import { getLatestSmsCode } from '@dev/client/sms';

import {
  fillField,
  openMenu,
  pressDialogButton,
  submitCode,
} from '../../support/app/accountActions';
import { getHomeBalance, pressButton } from '../../support/app/screenActions';
import { callSupportRoute, createTwoStepMember } from '../../support/builders/account';
import { createExchangeItem, exchangePoints } from '../../support/builders/exchange';
import { createMember } from '../../support/builders/members';
import { earnKeys } from '../../support/builders/quests';
import { callAsTown } from '../../support/builders/town';
import { network, renderApp } from '../../support/renderApp';

const NEW_PASSWORD = 'a-new-password';

async function openProfile(member, ...rowNames) {
  const phone = await renderApp({ member });
  await openMenu(phone, 'Profile', ...rowNames);
  return phone;
}

function canSignIn(member, password = member.password) {
  return signInWithPassword({ ...member, password }).then(
    () => true,
    () => false,
  );
}

it('shows the e-mail address and the member number', async () => {
  const member = await createMember();

  await openProfile(member);

  expect(await screen.findByText(member.email)).toBeOnTheScreen();
  expect(screen.getByText(formatDigitGroups(member.memberNumber))).toBeOnTheScreen();
});

describe('changing the password', () => {
  async function submitPasswordChange(member, changes = {}) {
    const { currentPassword = member.password, newPassword = NEW_PASSWORD } = changes;
    const phone = await openProfile(member, 'Change password');
    fillField('Current password', currentPassword);
    fillField('New password', newPassword);
    await pressButton(phone, 'Save new password');
    return phone;
  }

  it('replaces the old password', async () => {
    const member = await createMember();

    const phone = await submitPasswordChange(member);

    await phone.waitForRoute('Profile');
    expect(await canSignIn(member, NEW_PASSWORD)).toBe(true);
    expect(await canSignIn(member)).toBe(false);
  });

  it('keeps the phone signed in across a restart', async () => {
    const phone = await submitPasswordChange(await createMember({ points: 500 }));
    await phone.waitForRoute('Profile');

    await phone.restart();

    expect(getHomeBalance()).toHaveAccessibleName('500 P');
  });

  it('registers the phone for push messages again', async () => {
    const phone = await submitPasswordChange(await createMember());

    await phone.waitForRoute('Profile');

    await waitFor(() => expect(network.getCallCount('registerDevice')).toBe(2));
  });

  it('refuses a wrong current password', async () => {
    await submitPasswordChange(await createMember(), { currentPassword: 'wrong-password' });

    expect(screen.getByText('The password is not correct.')).toBeOnTheScreen();
  });

  it('refuses a new password of 7 characters before replacing the session', async () => {
    await submitPasswordChange(await createMember(), { newPassword: '1234567' });

    expect(screen.getByText('The password must have 8 to 128 characters.')).toBeOnTheScreen();
    expect(network.getCallCount('startSession')).toBe(0);
  });

  it('keeps the phone signed in when the update fails', async () => {
    network.dropRequest('accounts:update');
    const phone = await submitPasswordChange(await createMember({ points: 500 }));
    await screen.findByText('Try again later');

    await phone.restart();

    expect(getHomeBalance()).toHaveAccessibleName('500 P');
  });

  it('waits for the SMS code when two-step is on', async () => {
    const member = await createTwoStepMember();

    await submitPasswordChange(member);

    expect(screen.getByLabelText('Verification code')).toBeOnTheScreen();
    expect(await canSignIn(member, NEW_PASSWORD)).toBe(false);
  });

  it('succeeds with the SMS code after a visit to the SMS app', async () => {
    const member = await createTwoStepMember();
    const phone = await submitPasswordChange(member);
    await phone.sendToBackground();
    await phone.returnToForeground();

    await submitCode(phone, await getLatestSmsCode(), 'Save new password');

    await phone.waitForRoute('Profile');
    expect(await canSignIn(member, NEW_PASSWORD)).toBe(true);
  });
});

describe('deleting the account', () => {
  async function submitDeletionPassword(member, password = member.password) {
    const phone = await openProfile(member, 'Delete account');
    await screen.findByLabelText('Password');
    fillField('Password', password);
    await pressButton(phone, 'Continue');
    return phone;
  }

  async function getMemberStatus(member) {
    return (await callAsTown('GET', `/v1/members/${member.memberNumber}`)).status;
  }

  it('states the points, keys and open orders that will be lost', async () => {
    const member = await createMember({ points: 1500 });
    await earnKeys(member, 2);
    await exchangePoints(member, await createExchangeItem({ pricePoints: 300 }));

    await openProfile(member, 'Delete account');

    expect(await screen.findByText('1,200 P')).toBeOnTheScreen();
    expect(screen.getByText('2 keys')).toBeOnTheScreen();
    expect(screen.getByText('1 order')).toBeOnTheScreen();
  });

  it('deletes the account and signs out', async () => {
    const member = await createMember();
    const phone = await submitDeletionPassword(member);

    await pressDialogButton(phone, 'Delete my account');
    await screen.findByText('Your account has been deleted');
    await pressDialogButton(phone, 'Close');

    await phone.waitForRoute('SignIn');
    expect(await getMemberStatus(member)).toBe('deleted');
  });

  it('offers no confirmation after a wrong password', async () => {
    await submitDeletionPassword(await createMember(), 'wrong-password');

    expect(screen.getByText('The password is not correct.')).toBeOnTheScreen();
    expect(screen.queryByTestId('dialog')).toBeNull();
  });

  it('keeps the account and the sign-in when the member cancels', async () => {
    const phone = await submitDeletionPassword(await createMember({ points: 500 }));

    await pressDialogButton(phone, 'Keep my account');

    await phone.restart();
    expect(getHomeBalance()).toHaveAccessibleName('500 P');
  });

  it('needs the SMS code when two-step is on', async () => {
    const member = await createTwoStepMember();
    const phone = await submitDeletionPassword(member);

    await submitCode(phone, await getLatestSmsCode());
    await pressDialogButton(phone, 'Delete my account');

    expect(await getMemberStatus(member)).toBe('deleted');
  });

  it('stays at the code step when a refresh finds the old session ended', async () => {
    const member = await createTwoStepMember();
    const phone = await submitDeletionPassword(member);
    await callSupportRoute(member, 'end-session');

    await phone.sendToBackground();
    await phone.returnToForeground();

    expect(screen.getByLabelText('Verification code')).toBeOnTheScreen();
  });

  it('succeeds on a retry after a failure', async () => {
    const member = await createMember();
    const phone = await submitDeletionPassword(member);
    network.respondWithStatus('deleteAccount', 503, { times: 1 });
    await pressDialogButton(phone, 'Delete my account');
    await screen.findByText('Try again later');

    await pressDialogButton(phone, 'Delete my account');

    expect(await getMemberStatus(member)).toBe('deleted');
  });

  it('is refused to a member who was frozen meanwhile', async () => {
    const member = await createMember();
    const phone = await openProfile(member, 'Delete account');
    await screen.findByLabelText('Password');
    await callSupportRoute(member, 'freeze');

    fillField('Password', member.password);
    await pressButton(phone, 'Continue');

    expect(await screen.findByText(/^This account is suspended/)).toBeOnTheScreen();
  });

  it('announces the deletion to screen readers', async () => {
    const phone = await submitDeletionPassword(await createMember());

    await pressDialogButton(phone, 'Delete my account');

    await screen.findByText('Your account has been deleted');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Your account has been deleted',
    );
  });

  if (Platform.OS === 'android') {
    it('signs out on the back button after the deletion', async () => {
      const phone = await submitDeletionPassword(await createMember());
      await pressDialogButton(phone, 'Delete my account');
      await screen.findByText('Your account has been deleted');

      await phone.pressBack();

      expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
    });
  }
});
