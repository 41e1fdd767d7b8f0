import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { themes } from '@/theme';

import { openMenu, pressDialogButton } from '../../support/app/accountActions';
import { getButton, pressButton } from '../../support/app/screenActions';
import { submitSignIn } from '../../support/app/signInActions';
import { callSupportRoute } from '../../support/builders/account';
import { createMember, getWallet } from '../../support/builders/members';
import { updateSettings } from '../../support/builders/town';
import { network, renderApp } from '../../support/renderApp';

const TOWN_CONTACT = {
  contactName: 'Community Desk',
  contactPhone: '0000-00-0000',
  contactEmail: 'desk@example.jp',
  termsUrl: 'https://example.jp/terms',
};

let member;

beforeEach(async () => {
  member = await createMember();
});

async function renderMenu(...rowNames) {
  const phone = await renderApp({ member });
  await openMenu(phone, ...rowNames);
  return phone;
}

async function selectOption(phone, name) {
  fireEvent.press(screen.getByRole('radio', { name }));
  await phone.waitForIdle();
}

it.each([
  ['Member card', 'MemberCard'],
  ['History', 'History'],
  ['Orders', 'Orders'],
  ['Notification settings', 'NotificationSettings'],
  ['How it works', 'Help'],
])('opens "%s"', async (rowName, expectedRoute) => {
  const phone = await renderMenu(rowName);

  expect(phone.getRouteName()).toBe(expectedRoute);
});

it('recommends a screen lock', async () => {
  await renderMenu();

  expect(screen.getByText('We recommend a screen lock')).toBeOnTheScreen();
});

it('keeps the chosen language across a restart', async () => {
  const phone = await renderMenu('Language');

  await selectOption(phone, '日本語');

  await phone.restart();
  await openMenu(phone);
  expect(getButton('ログアウト')).toBeOnTheScreen();
});

it('keeps the chosen theme across a restart', async () => {
  const phone = await renderMenu('Theme');

  await selectOption(phone, 'Dark');

  await phone.restart();
  await openMenu(phone);
  expect(screen.getByText('Security')).toHaveStyle({ color: themes.dark.colors.text });
});

describe('contact and terms', () => {
  it.each([
    ['Call', 'tel:0000000000'],
    ['Send an e-mail', 'mailto:desk@example.jp'],
    ['Read the terms of use', 'https://example.jp/terms'],
  ])('"%s" opens %s', async (rowName, expectedUrl) => {
    await updateSettings(TOWN_CONTACT);

    await renderMenu('Contact and terms', rowName);

    expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
  });

  it('points to the counter in a town that has set no contact', async () => {
    await renderMenu('Contact and terms');

    expect(screen.getByText("Please ask at the town office's counter.")).toBeOnTheScreen();
  });
});

describe('signing out', () => {
  it('ends the session on the server', async () => {
    const phone = await renderMenu('Sign out');

    await pressDialogButton(phone, 'Sign out');

    await expect(getWallet(member)).rejects.toMatchObject({ reason: 'session_ended' });
  });

  it('stays signed out after a restart', async () => {
    const phone = await renderMenu('Sign out');
    await pressDialogButton(phone, 'Sign out');

    await phone.restart();

    expect(phone.getRouteName()).toBe('SignIn');
  });

  it('stays signed in when the server cannot be reached', async () => {
    const phone = await renderMenu('Sign out');
    network.dropRequest('endSession');

    await pressDialogButton(phone, 'Sign out');

    expect(screen.getByText('Try again later')).toBeOnTheScreen();
    expect(phone.getRouteName()).toBe('Menu');
  });
});

describe('a frozen member', () => {
  beforeEach(() => updateSettings(TOWN_CONTACT));

  it('is signed out and sees whom to contact', async () => {
    const phone = await renderMenu();
    await callSupportRoute(member, 'freeze');

    await pressButton(phone, 'Profile');

    await phone.waitForRoute('SignIn');
    expect(screen.getByText('Community Desk')).toBeOnTheScreen();
  });

  it('sees whom to contact on signing in', async () => {
    await callSupportRoute(member, 'freeze');
    const phone = await renderApp();

    await submitSignIn(phone, member);

    expect(await screen.findByText('Community Desk')).toBeOnTheScreen();
  });
});
