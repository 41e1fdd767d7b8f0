import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler, Modal, Platform } from 'react-native';

import { showToast } from '@/utils/toast';

import { submitSignIn } from '../support/app/signInActions';
import { createMember } from '../support/builders/members';
import { createShop } from '../support/builders/town';
import { renderApp } from '../support/renderApp';

async function openAreaDialog() {
  await createShop();
  const phone = await renderApp({ member: await createMember() });
  await phone.navigate('Tabs', { screen: 'Shops' });
  fireEvent.press(screen.getByRole('button', { name: 'Area' }));
  return phone;
}

describe('the offline overlay', () => {
  it('covers the sign-in screen', async () => {
    await renderApp({ device: { isOnline: false } });

    expect(screen.getByText('No connection')).toBeOnTheScreen();
  });

  it('stays, and says so, after a Retry that finds no connection', async () => {
    await renderApp({ device: { isOnline: false } });

    fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

    expect(await screen.findByText('Still not connected.')).toBeOnTheScreen();
  });

  it('covers an open dialog without a second modal', async () => {
    const phone = await openAreaDialog();

    await phone.setDevice({ isOnline: false });

    expect(screen.getByText('No connection')).toBeOnTheScreen();
    expect(screen.queryByText('Choose an area')).toBeNull();
    expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
  });

  it('returns to the dialog when the connection returns', async () => {
    const phone = await openAreaDialog();
    await phone.setDevice({ isOnline: false });

    await phone.setDevice({ isOnline: true });

    expect(screen.getByText('Choose an area')).toBeOnTheScreen();
    expect(screen.queryByText('No connection')).toBeNull();
  });
});

if (Platform.OS === 'android') {
  describe('Android back', () => {
    const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => {});
    beforeEach(() => exitApp.mockClear());

    it('closes a dialog, and not the app', async () => {
      const phone = await openAreaDialog();

      await phone.pressBack();

      expect(screen.queryByText('Choose an area')).toBeNull();
      expect(exitApp).not.toHaveBeenCalled();
    });

    it('exits the app from the offline overlay', async () => {
      const phone = await renderApp({ device: { isOnline: false } });

      await phone.pressBack();

      expect(exitApp).toHaveBeenCalledTimes(1);
    });

    it('does not close the offline overlay', async () => {
      const phone = await renderApp({ device: { isOnline: false } });

      await phone.pressBack();

      expect(screen.getByText('No connection')).toBeOnTheScreen();
    });
  });
}

describe('a toast', () => {
  it('is announced to screen readers', async () => {
    await renderApp();

    await act(async () => showToast('success', 'Saved'));

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Saved');
  });

  it('outlasts the dialog above which it appeared', async () => {
    await openAreaDialog();
    await act(async () => showToast('error', 'Not saved'));

    fireEvent.press(screen.getByRole('button', { name: 'Close' }));

    expect(screen.getByText('Not saved')).toBeOnTheScreen();
  });
});

describe('a link', () => {
  it('opens the amount screen on launch, with Home underneath', async () => {
    const shop = await createShop({ name: 'Sakura Sweets' });
    const launchLink = `machikagi://pay/${shop.qrToken}`;
    const phone = await renderApp({ member: await createMember(), launchLink });
    await screen.findByText('Sakura Sweets');

    fireEvent.press(screen.getByRole('button', { name: 'Back' }));

    expect(phone.getRouteName()).toBe('Home');
  });

  it.each([
    ['machikagi://history', 'History'],
    ['machikagi://notices/spring-walk', 'NoticeDetail'],
    ['machikagi://unknown', 'Home'],
  ])('to %s leads to %s', async (url, routeName) => {
    const phone = await renderApp({ member: await createMember() });

    await phone.openLink(url);

    expect(phone.getRouteName()).toBe(routeName);
  });

  it("replaces another shop's amount screen", async () => {
    const firstShop = await createShop({ name: 'First Shop' });
    const secondShop = await createShop({ name: 'Second Shop' });
    const phone = await renderApp({ member: await createMember() });
    await phone.openLink(`machikagi://pay/${firstShop.qrToken}`);

    await phone.openLink(`machikagi://pay/${secondShop.qrToken}`);

    expect(screen.getByText('Second Shop')).toBeOnTheScreen();
    expect(screen.queryByText('First Shop', { includeHiddenElements: true })).toBeNull();
  });

  it('opens after sign-in when it arrived while signed out', async () => {
    const member = await createMember();
    const phone = await renderApp({ launchLink: 'machikagi://history' });

    await submitSignIn(phone, member);

    expect(await screen.findByText('No history yet')).toBeOnTheScreen();
    expect(phone.getRouteName()).toBe('History');
  });
});

describe('the error boundary', () => {
  it('replaces a screen that throws, and returns to Home on Retry', async () => {
    const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
    const phone = await renderApp({ member: await createMember({ points: 500 }) });
    // Without its params, this screen throws while it renders.
    await phone.navigate('Receipt');
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
    logError.mockRestore();

    fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

    expect(await screen.findByText('500 P')).toBeOnTheScreen();
  });
});
