import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { callFunction } from '@dev/client/callables';

import { openAmountForm, payAmount, scanShop } from '../../support/app/payActions';
import { getHomeBalance, pressButton } from '../../support/app/screenActions';
import { submitSignIn } from '../../support/app/signInActions';
import { createMember, getWallet } from '../../support/builders/members';
import { network, signInOnSecondPhone } from '../../support/renderApp';

const PENDING_WARNING = /^The payment may have gone through/;

async function listRowAmounts(member) {
  const { rows } = await callFunction(member, 'listHistory', {});
  return rows.map((row) => row.amount);
}

/** Pays 300 of 1,000 P. The server commits it, but the app gets no response to either call. */
async function createPendingPayment() {
  const context = await openAmountForm({ points: 1000 });
  network.dropResponse('createPayment', { times: 1 });
  network.dropRequest('resolvePendingRequest', { times: 1 });
  await payAmount(context.phone, 300);
  await screen.findByText(PENDING_WARNING);
  return context;
}

async function signOutByReplacingSession(phone, member) {
  await signInOnSecondPhone(member);
  await pressButton(phone, 'Retry');
  await phone.waitForRoute('SignIn');
}

describe('a payment without a response', () => {
  it('shows the complete screen when only the response was lost', async () => {
    const { phone, member } = await openAmountForm({ points: 1000 });
    network.dropResponse('createPayment');

    await payAmount(phone, 300);

    await phone.waitForRoute('PaymentComplete');
    expect(screen.getByText('700 P')).toBeOnTheScreen();
    expect(await listRowAmounts(member)).toEqual([-300, 1000]);
  });

  it('shows the complete screen after the app is killed and reopened', async () => {
    const { phone, member } = await openAmountForm({ points: 1000 });
    network.holdResponse('createPayment');
    await payAmount(phone, 300);

    await phone.restart();

    await phone.waitForRoute('PaymentComplete');
    expect(screen.getByText('700 P')).toBeOnTheScreen();
    expect(network.getCallCount('createPayment')).toBe(1);
    expect((await getWallet(member)).points).toBe(700);
  });

  it('cannot commit when it arrives after its resolution', async () => {
    const { phone, member } = await openAmountForm({ points: 1000 });
    const delayedRequest = network.holdRequest('createPayment');
    await payAmount(phone, 300);
    delayedRequest.disconnect();
    await screen.findByText('Try again later');

    const response = await delayedRequest.release();

    expect(response.error.details.reason).toBe('request_cancelled');
    expect((await getWallet(member)).points).toBe(1000);
  });

  it('times out after 10 seconds with "Try again later" and an unchanged balance', async () => {
    const { phone, member } = await openAmountForm({ points: 1000 });
    network.holdRequest('createPayment');
    const startedAtMs = Date.now();

    await payAmount(phone, 300);

    expect(await screen.findByText('Try again later', {}, { timeout: 30_000 })).toBeOnTheScreen();
    expect(Date.now() - startedAtMs).toBeGreaterThanOrEqual(10_000);
    expect((await getWallet(member)).points).toBe(1000);
  });

  it('uses a new key for the next attempt after a 5xx', async () => {
    const { phone } = await openAmountForm({ points: 1000 });
    network.respondWithStatus('createPayment', 500, { times: 1 });
    await payAmount(phone, 300);
    await pressButton(phone, 'Close');

    await pressButton(phone, 'Confirm');
    await pressButton(phone, 'Pay 300 P');

    await phone.waitForRoute('PaymentComplete');
    const [firstRequest, secondRequest] = network.getRequests('createPayment');
    expect(secondRequest.idempotencyKey).not.toBe(firstRequest.idempotencyKey);
  });

  it('announces to screen readers that it may have gone through', async () => {
    await createPendingPayment();

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      expect.stringMatching(PENDING_WARNING),
    );
  });

  it('is not sent when its key cannot be saved', async () => {
    const { phone } = await openAmountForm({ points: 1000 });
    const consoleError = jest.spyOn(console, 'error').mockImplementation();
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('The disk is full'));

    await payAmount(phone, 300);

    consoleError.mockRestore();
    expect(screen.getByText('Try again later')).toBeOnTheScreen();
    expect(network.getCallCount('createPayment')).toBe(0);
  });
});

describe('a pending payment', () => {
  it.each([401, 429])('blocks a second payment after its resolution gets a %d', async (status) => {
    const { phone, member } = await openAmountForm({ points: 1000 });
    network.dropResponse('createPayment');
    network.respondWithStatus('resolvePendingRequest', status);
    await payAmount(phone, 300);
    await pressButton(phone, 'See History');
    await pressButton(phone, 'Back');

    await pressButton(phone, 'Confirm');
    await pressButton(phone, 'Pay 300 P');

    expect(screen.getByText(PENDING_WARNING)).toBeOnTheScreen();
    expect(network.getCallCount('createPayment')).toBe(1);
    expect((await getWallet(member)).points).toBe(700);
  });

  it('is resolved on Retry', async () => {
    const { phone } = await createPendingPayment();

    await pressButton(phone, 'Retry');

    expect(phone.getRouteName()).toBe('PaymentComplete');
  });

  it('is resolved on reconnection', async () => {
    const { phone } = await createPendingPayment();

    await phone.setDevice({ isOnline: false });
    await phone.setDevice({ isOnline: true });

    expect(phone.getRouteName()).toBe('PaymentComplete');
  });

  it('can be looked up in History', async () => {
    const { phone } = await createPendingPayment();

    await pressButton(phone, 'See History');

    expect(screen.getByText('−300 P')).toBeOnTheScreen();
  });

  it('reports an unchanged balance when it turns out cancelled', async () => {
    const { phone } = await openAmountForm({ points: 1000 });
    network.dropRequest('createPayment');
    network.dropRequest('resolvePendingRequest', { times: 1 });
    await payAmount(phone, 300);

    await pressButton(phone, 'Retry');

    expect(screen.getByText('Your balance is unchanged.')).toBeOnTheScreen();
  });

  it('is resolved only once', async () => {
    const { phone } = await createPendingPayment();
    await pressButton(phone, 'Retry');

    await phone.restart();

    expect(phone.getRouteName()).toBe('Home');
  });

  it('is resolved when its member signs in again', async () => {
    const { phone, member } = await createPendingPayment();
    await signOutByReplacingSession(phone, member);

    await submitSignIn(phone, member);

    await phone.waitForRoute('PaymentComplete');
    expect(screen.getByLabelText('300 P')).toBeOnTheScreen();
  });

  it('does not block another member on the same phone', async () => {
    const { phone, member, shop } = await createPendingPayment();
    await signOutByReplacingSession(phone, member);
    await submitSignIn(phone, await createMember({ points: 50 }));
    await phone.waitForRoute('Home');

    await scanShop(phone, shop);
    await payAmount(phone, 20);

    await pressButton(phone, 'Done');
    expect(getHomeBalance()).toHaveAccessibleName('30 P');
  });
});
