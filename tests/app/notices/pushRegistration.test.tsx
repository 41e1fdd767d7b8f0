import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { getStandInState } from '@dev/client/control';

import { fillField, openMenu, pressDialogButton } from '../../support/app/accountActions';
import { pressButton } from '../../support/app/screenActions';
import { submitSignIn } from '../../support/app/signInActions';
import { createMember, creditPoints } from '../../support/builders/members';
import { createNotice } from '../../support/builders/notices';
import { network, renderApp } from '../../support/renderApp';

let member;
// Unique to each test, because the outbox trigger of the previous test can still be running.
let pushToken;

beforeEach(async () => {
  member = await createMember();
  pushToken = crypto.randomUUID();
});

/** Waits until the app has called `registerDevice` `callCount` times and has every response. */
async function waitForRegistrations(phone, callCount) {
  await waitFor(() => expect(network.getCallCount('registerDevice')).toBe(callCount));
  await phone.waitForIdle();
}

async function renderRegisteredApp(options = {}) {
  const phone = await renderApp({ member, device: { pushToken }, ...options });
  await waitForRegistrations(phone, 1);
  return phone;
}

/** Waits until the outbox trigger has sent a message to `pushToken`, and returns all such messages. */
function waitForPushMessages() {
  return waitFor(async () => {
    const { pushOutbox } = await getStandInState();
    const messages = pushOutbox.filter((message) => message.pushToken === pushToken);
    expect(messages).not.toEqual([]);
    return messages;
  });
}

async function signOut(phone) {
  await openMenu(phone, 'Sign out');
  await pressDialogButton(phone, 'Sign out');
}

describe('registration', () => {
  it("sends a new notice to this phone, in the phone's language", async () => {
    await renderRegisteredApp({ language: 'ja' });

    await createNotice({ title: '断水のお知らせ' });

    expect(await waitForPushMessages()).toMatchObject([
      { title: 'まちからのお知らせ', body: '断水のお知らせ' },
    ]);
  });

  it("sends a new notice to the member's new phone", async () => {
    await renderRegisteredApp({ device: { pushToken: 'previous-phone' } });
    const newPhone = await renderApp({ device: { pushToken } });
    await submitSignIn(newPhone, member);
    await waitForRegistrations(newPhone, 2);

    await createNotice({ title: 'Road closure' });

    expect(await waitForPushMessages()).toMatchObject([{ body: 'Road closure' }]);
  });

  it('is tried again on return to the foreground after a failure', async () => {
    network.dropRequest('registerDevice', { times: 1 });
    const phone = await renderRegisteredApp();

    await phone.sendToBackground();
    await phone.returnToForeground();

    await waitFor(() => expect(network.getCallCount('registerDevice')).toBe(2));
  });

  it('follows a change of language', async () => {
    const phone = await renderRegisteredApp();
    await phone.navigate('Language');

    fireEvent.press(screen.getByRole('radio', { name: '日本語' }));

    await waitForRegistrations(phone, 2);
    expect(network.getRequests('registerDevice').map(({ locale }) => locale)).toEqual(['en', 'ja']);
  });

  it('is repeated after a password change, which removes the device', async () => {
    const phone = await renderRegisteredApp();
    await phone.navigate('ChangePassword');
    fillField('Current password', member.password);
    fillField('New password', 'another-password');
    await pressButton(phone, 'Save new password');
    await waitForRegistrations(phone, 2);

    await createNotice();

    expect(await waitForPushMessages()).toHaveLength(1);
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

    await waitFor(() => expect(network.getCallCount('registerDevice')).toBe(1));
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

    await waitFor(() => expect(network.getCallCount('registerDevice')).toBe(1));
  });
});

describe('after one member signs out and another signs in on the same phone', () => {
  let nextMember;
  let phone;

  beforeEach(async () => {
    nextMember = await createMember();
    phone = await renderRegisteredApp();
  });

  it("sends only the second member's messages", async () => {
    await signOut(phone);
    await submitSignIn(phone, nextMember);
    await waitForRegistrations(phone, 2);

    await creditPoints(member, 111);
    await creditPoints(nextMember, 222);

    expect(await waitForPushMessages()).toMatchObject([{ title: expect.stringContaining('222') }]);
  });

  it("no longer shows the first member's message", async () => {
    await phone.emitPush({
      title: 'Points',
      body: 'You received 100 P.',
      link: null,
      wasTapped: false,
    });

    await signOut(phone);
    await submitSignIn(phone, nextMember);

    expect(screen.queryByText(/You received 100 P/)).toBeNull();
  });

  it("does not show the first member's read marks", async () => {
    await phone.navigate('NoticeDetail', { noticeId: (await createNotice()).id });
    await pressButton(phone, 'Back');

    await signOut(phone);
    await submitSignIn(phone, nextMember);

    await waitFor(() =>
      expect(screen.getByLabelText('Notices')).toHaveAccessibilityValue({ text: '1 unread' }),
    );
  });
});
