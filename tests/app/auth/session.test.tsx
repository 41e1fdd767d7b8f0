import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { getRefusalMessage } from '@contract/refusals';

import { payAmount, scanShop } from '../../support/app/payActions';
import { getHomeBalance, pressButton } from '../../support/app/screenActions';
import { submitSignIn } from '../../support/app/signInActions';
import { createMember, creditPoints } from '../../support/builders/members';
import { createShop, updateSettings } from '../../support/builders/town';
import { network, renderApp, signInOnSecondPhone } from '../../support/renderApp';

function refuseGetHome(reason, options = {}) {
  const details = { reason, message: getRefusalMessage(reason, 'en') };
  network.respondWithStatus('getHome', 401, { details, ...options });
}

/** From History: goes back to a Home that ends the session, and signs `nextMember` in. */
async function switchMembers(phone, nextMember) {
  refuseGetHome('session_ended', { times: 1 });
  await pressButton(phone, 'Back');
  await phone.waitForRoute('SignIn');
  await submitSignIn(phone, nextMember);
  await phone.waitForRoute('Home');
}

describe('a refused session', () => {
  it('tells the first phone that the account has moved', async () => {
    const member = await createMember();
    const phone = await renderApp({ member });
    await phone.sendToBackground();
    await signInOnSecondPhone(member);

    await phone.returnToForeground();

    expect(phone.getRouteName()).toBe('SignIn');
    expect(screen.getByText(/^Your account has moved to another phone/)).toBeOnTheScreen();
  });

  it.each(['session_required', 'session_ended', 'account_deleted'])(
    'signs out with the message of %s',
    async (reason) => {
      refuseGetHome(reason);

      const phone = await renderApp({ member: await createMember() });

      expect(phone.getRouteName()).toBe('SignIn');
      expect(screen.getByText(getRefusalMessage(reason, 'en'))).toBeOnTheScreen();
    },
  );

  it('lets a frozen member call the town', async () => {
    await updateSettings({ contactPhone: '0000-11-2222' });
    refuseGetHome('account_frozen');
    const phone = await renderApp({ member: await createMember() });

    await pressButton(phone, '0000-11-2222');

    expect(Linking.openURL).toHaveBeenCalledWith('tel:0000112222');
  });
});

describe('a valid session', () => {
  it('survives token_missing', async () => {
    refuseGetHome('token_missing');

    const phone = await renderApp({ member: await createMember() });

    expect(phone.getRouteName()).toBe('Home');
  });

  it('survives a bare 401', async () => {
    network.respondWithStatus('getHome', 401);

    const phone = await renderApp({ member: await createMember() });

    expect(phone.getRouteName()).toBe('Home');
  });

  it('is restored by a restart without a connection', async () => {
    const phone = await renderApp({ member: await createMember({ points: 120 }) });
    await phone.setDevice({ isOnline: false });

    await phone.restart();
    await phone.setDevice({ isOnline: true });

    expect(getHomeBalance()).toHaveAccessibleName('120 P');
  });
});

describe('a late response', () => {
  it('does not overwrite the balance after a payment', async () => {
    const phone = await renderApp({ member: await createMember({ points: 500 }) });
    const heldHistoryCall = network.holdResponse('listHistory');
    await phone.navigate('History');
    await pressButton(phone, 'Back');
    await scanShop(phone, await createShop());
    await payAmount(phone, 300);
    await pressButton(phone, 'Done');
    // A successful refresh would repair an overwritten balance and hide the fault.
    network.dropRequest('getHome');

    await heldHistoryCall.release();
    await phone.waitForIdle();

    expect(getHomeBalance()).toHaveAccessibleName('200 P');
  });

  it("does not show the previous member's balance", async () => {
    const phone = await renderApp({ member: await createMember({ points: 500 }) });
    const heldHistoryCall = network.holdResponse('listHistory');
    await phone.navigate('History');
    await switchMembers(phone, await createMember({ points: 70 }));
    network.dropRequest('getHome');

    await heldHistoryCall.release();
    await phone.waitForIdle();

    expect(getHomeBalance()).toHaveAccessibleName('70 P');
  });

  it('does not end the session that replaced its own', async () => {
    const member = await createMember();
    const phone = await renderApp({ member });
    const heldHistoryCall = network.holdRequest('listHistory');
    await phone.navigate('History');
    await switchMembers(phone, member);

    const response = await heldHistoryCall.release();
    await phone.waitForIdle();

    expect(response.error.details.reason).toBe('session_replaced');
    expect(phone.getRouteName()).toBe('Home');
  });
});

describe('cached data', () => {
  it('is refreshed when its screen regains focus', async () => {
    const member = await createMember({ points: 500 });
    const phone = await renderApp({ member });
    await phone.navigate('Tabs', { screen: 'Pay' });
    await creditPoints(member, 50);

    await phone.navigate('Tabs', { screen: 'Home' });

    expect(getHomeBalance()).toHaveAccessibleName('550 P');
  });

  it('is not shown to the next member', async () => {
    const phone = await renderApp({ member: await createMember({ points: 500 }) });
    await phone.navigate('History');
    expect(screen.getByText('River Clean-up')).toBeOnTheScreen();
    await switchMembers(phone, await createMember());
    network.holdRequest('listHistory');

    await phone.navigate('History');

    expect(screen.queryByText('River Clean-up')).toBeNull();
  });
});
