import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { callFunction } from '@dev/client/callables';
import { getStandInState } from '@dev/client/control';

import { fillField, openMenu, pressDialogButton } from '../../support/app/accountActions';
import { getHomeBalance, pressButton } from '../../support/app/screenActions';
import { submitSignIn } from '../../support/app/signInActions';
import { createMember, creditPoints } from '../../support/builders/members';
import { createNotice } from '../../support/builders/notices';
import { network, renderApp } from '../../support/renderApp';

const MESSAGE = { title: 'Points', body: 'You received 100 P.', link: 'machikagi://history' };

let member;

beforeEach(async () => {
  member = await createMember();
});

/** Waits until the outbox trigger has sent a message that matches `expected`, and returns them all. */
function waitForPush(expected) {
  return waitFor(async () => {
    const { pushOutbox } = await getStandInState();
    expect(pushOutbox).toContainEqual(expect.objectContaining(expected));
    return pushOutbox;
  });
}

async function signOut(phone) {
  await openMenu(phone, 'Sign out');
  await pressDialogButton(phone, 'Sign out');
}

describe('registration', () => {
  it("sends a new notice to this phone, in the phone's language", async () => {
    await renderApp({ member, language: 'ja', device: { pushToken: 'this-phone' } });

    await createNotice({ title: '断水のお知らせ' });

    expect(await waitForPush({ pushToken: 'this-phone' })).toMatchObject([
      { title: 'まちからのお知らせ', body: '断水のお知らせ' },
    ]);
  });

  it('is tried again on return to the foreground after a failure', async () => {
    network.dropRequest('registerDevice', { times: 1 });
    const phone = await renderApp({ member });

    await phone.sendToBackground();
    await phone.returnToForeground();

    expect(network.getCallCount('registerDevice')).toBe(2);
  });

  it('follows a change of language', async () => {
    const phone = await renderApp({ member });
    await phone.navigate('Language');

    fireEvent.press(screen.getByRole('radio', { name: '日本語' }));
    await phone.waitForIdle();

    expect(network.getRequests('registerDevice').at(-1).locale).toBe('ja');
  });

  it('is repeated after a password change, which removes the device', async () => {
    const phone = await renderApp({ member, device: { pushToken: 'this-phone' } });
    await phone.navigate('ChangePassword');
    fillField('Current password', member.password);
    fillField('New password', 'another-password');
    await pressButton(phone, 'Save new password');
    await phone.waitForRoute('Home');

    await createNotice();

    expect(await waitForPush({ pushToken: 'this-phone' })).toHaveLength(1);
  });
});

describe('the permission', () => {
  const device = { pushPermission: 'undetermined' };

  it('is not requested at launch', async () => {
    const phone = await renderApp({ member, device });

    expect(phone.device.store.getState().pushPermission).toBe('undetermined');
    expect(network.getCallCount('registerDevice')).toBe(0);
  });

  it('is requested from the Notices tab, and registers the phone once granted', async () => {
    const phone = await renderApp({ member, device });
    await phone.navigate('Tabs', { screen: 'Notices' });

    await pressButton(phone, 'Turn on notifications');

    expect(network.getCallCount('registerDevice')).toBe(1);
  });

  it('is not offered in the Notices tab again after a refusal', async () => {
    const phone = await renderApp({ member, device: { ...device, promptAnswer: 'denied' } });
    await phone.navigate('Tabs', { screen: 'Notices' });

    await pressButton(phone, 'Turn on notifications');

    expect(screen.queryByText('Turn on notifications')).toBeNull();
  });

  it("leads to the phone's settings when it is blocked", async () => {
    const phone = await renderApp({ member, device: { pushPermission: 'blocked' } });

    await openMenu(phone, 'Notification settings', 'Settings');

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  it("registers the phone when it was granted in the phone's settings", async () => {
    const phone = await renderApp({ member, device: { pushPermission: 'blocked' } });
    await phone.sendToBackground();
    await phone.setDevice({ pushPermission: 'granted' });

    await phone.returnToForeground();

    expect(network.getCallCount('registerDevice')).toBe(1);
  });
});

describe('a message', () => {
  it('updates the balance while the app is open', async () => {
    const phone = await renderApp({ member });
    await creditPoints(member, 100);

    await phone.emitPush({ ...MESSAGE, wasTapped: false });

    expect(getHomeBalance()).toHaveAccessibleName('100 P');
  });

  it('shows as a toast that opens its link while the app is open', async () => {
    const phone = await renderApp({ member });
    await phone.emitPush({ ...MESSAGE, wasTapped: false });

    await pressButton(phone, /You received 100 P/);

    expect(phone.getRouteName()).toBe('History');
  });

  it('opens its screen when it is tapped', async () => {
    const phone = await renderApp({ member });

    await phone.emitPush({ ...MESSAGE, wasTapped: true });

    expect(phone.getRouteName()).toBe('History');
  });

  it('opens its notice from a cold start', async () => {
    const notice = await createNotice({ body: 'The road is closed.' });
    const launchMessage = { ...MESSAGE, link: `machikagi://notices/${notice.id}`, wasTapped: true };

    await renderApp({ member, device: { launchMessage } });

    expect(screen.getByText('The road is closed.')).toBeOnTheScreen();
  });

  it('opens its screen above Home after the sign-in that it led to', async () => {
    const phone = await renderApp({ device: { launchMessage: { ...MESSAGE, wasTapped: true } } });

    await submitSignIn(phone, member);

    expect(phone.getRouteName()).toBe('History');
    await pressButton(phone, 'Back');
    expect(phone.getRouteName()).toBe('Home');
  });

  it.each(['https://example.jp/login', 'machikagi://unknown', null])(
    'opens nothing for link=%s',
    async (link) => {
      const phone = await renderApp({ member });

      await phone.emitPush({ ...MESSAGE, link, wasTapped: true });

      expect(phone.getRouteName()).toBe('Home');
      expect(Linking.openURL).not.toHaveBeenCalled();
    },
  );
});

describe('after one member signs out and another signs in on the same phone', () => {
  let nextMember;
  let phone;

  beforeEach(async () => {
    nextMember = await createMember();
    phone = await renderApp({ member });
  });

  it("sends only the second member's messages", async () => {
    await signOut(phone);
    await submitSignIn(phone, nextMember);

    await creditPoints(member, 111);
    await creditPoints(nextMember, 222);

    expect(await waitForPush({ pushToken: 'stand-in-push-token' })).toMatchObject([
      { title: expect.stringContaining('222') },
    ]);
  });

  it("no longer shows the first member's message", async () => {
    await phone.emitPush({ ...MESSAGE, wasTapped: false });

    await signOut(phone);
    await submitSignIn(phone, nextMember);

    expect(screen.queryByText(/You received 100 P/)).toBeNull();
  });

  it("does not show the first member's read marks", async () => {
    await phone.navigate('NoticeDetail', { noticeId: (await createNotice()).id });
    await pressButton(phone, 'Back');

    await signOut(phone);
    await submitSignIn(phone, nextMember);

    expect(screen.getByLabelText('Notices')).toHaveAccessibilityValue({ text: '1 unread' });
  });
});

describe('the notification settings', () => {
  let phone;

  beforeEach(async () => {
    phone = await renderApp({ member });
    await openMenu(phone, 'Notification settings');
    await screen.findByText('Notify me about');
  });

  const getSwitch = (name) => screen.getByRole('switch', { name });

  it('save a switch', async () => {
    fireEvent.press(getSwitch('Shop notices'));
    await phone.waitForIdle();

    expect(getSwitch('Shop notices')).not.toBeChecked();
    expect(await callFunction(member, 'getNotificationSettings', {})).toEqual({
      settings: { town: true, shops: false, points: true },
    });
  });

  it('move a switch back, and say so, when it cannot be saved', async () => {
    network.dropRequest('updateNotificationSetting');

    fireEvent.press(getSwitch('Shop notices'));

    expect(await screen.findByText('Try again later')).toBeOnTheScreen();
    await waitFor(() => expect(getSwitch('Shop notices')).toBeChecked());
  });

  it('keep both changes when their responses arrive out of order', async () => {
    const firstResponse = network.holdResponse('updateNotificationSetting');
    fireEvent.press(getSwitch('Shop notices'));
    await phone.waitForIdle();
    fireEvent.press(getSwitch('Points'));
    await phone.waitForIdle();

    await firstResponse.release();
    await phone.waitForIdle();

    expect(screen.getAllByRole('switch', { checked: false })).toHaveLength(2);
  });
});
