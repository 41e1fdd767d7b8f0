import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { formatDigitGroups } from '@/utils/formatNumber';
import { callFunction } from '@dev/client/callables';
import { setClock } from '@dev/client/control';
import { payShop } from '@dev/client/members';

import {
  enterAmount,
  getShopLink,
  openAmountForm,
  openConfirmDialog,
  payAmount,
  scanShop,
} from '../../support/app/payActions';
import { getButton, pressButton } from '../../support/app/screenActions';
import { creditPoints, getWallet } from '../../support/builders/members';
import { createShop } from '../../support/builders/town';
import { network } from '../../support/renderApp';

function getAmount() {
  return within(screen.getByTestId('amount')).getByLabelText(/ P$/);
}

describe('the amount', () => {
  it('cannot be confirmed while it is zero', async () => {
    await openAmountForm({ points: 500 });

    expect(getButton('Confirm')).toBeDisabled();
  });

  it('cannot be confirmed above 100,000 P', async () => {
    await openAmountForm({ points: 100_001 });

    enterAmount(100_001);

    expect(await screen.findByText('Up to 100,000 P per payment.')).toBeOnTheScreen();
    expect(getButton('Confirm')).toBeDisabled();
  });

  it('becomes the balance on "Use all"', async () => {
    const { phone } = await openAmountForm({ points: 500 });

    await pressButton(phone, 'Use all');

    expect(getAmount()).toHaveAccessibleName('500 P');
  });

  it("is not carried over to another shop's link", async () => {
    const { phone } = await openAmountForm({ points: 500 });
    enterAmount(300);

    await phone.openLink(getShopLink(await createShop({ name: 'Komorebi Cafe' })));

    expect(screen.getByText('Komorebi Cafe')).toBeOnTheScreen();
    expect(getAmount()).toHaveAccessibleName('0 P');
  });

  it('can include points credited while the app was open', async () => {
    const { phone, member, shop } = await openAmountForm({ points: 500 });
    await pressButton(phone, 'Back');
    await creditPoints(member, 50);

    await scanShop(phone, shop);
    await payAmount(phone, 550);

    await phone.waitForRoute('PaymentComplete');
    expect((await getWallet(member)).points).toBe(0);
  });

  it('is checked against 200 P after paying 300 of 500 P', async () => {
    const { phone, shop } = await openAmountForm({ points: 500 });
    await payAmount(phone, 300);
    await pressButton(phone, 'Done');

    await scanShop(phone, shop);

    expect(screen.getByText('Balance 200 P')).toBeOnTheScreen();
  });
});

describe('confirming', () => {
  it('states the amount, the shop and the balance afterwards', async () => {
    await openAmountForm({ points: 500 });

    await openConfirmDialog(300);

    expect(screen.getByTestId('dialog')).toHaveTextContent(/300 PSakura SweetsBalance after200 P/);
  });

  it('sends nothing on Cancel', async () => {
    const { phone } = await openAmountForm({ points: 500 });
    await openConfirmDialog(300);

    await pressButton(phone, 'Cancel');

    expect(network.getCallCount('createPayment')).toBe(0);
  });

  it('debits once for a double tap', async () => {
    const { phone, member } = await openAmountForm({ points: 1000 });
    const payButton = await openConfirmDialog(300);

    // One act() scope holds back the render that disables the button.
    await act(async () => {
      fireEvent.press(payButton);
      fireEvent.press(payButton);
    });

    await phone.waitForRoute('PaymentComplete');
    expect(network.getCallCount('createPayment')).toBe(1);
    expect((await getWallet(member)).points).toBe(700);
  });

  it("shows the server's refusal and the balance that caused it", async () => {
    const { phone, member, shop } = await openAmountForm({ points: 500 });
    await payShop(member, shop, 400);

    await payAmount(phone, 300);

    expect(within(screen.getByTestId('dialog')).getByText('Not enough points.')).toBeOnTheScreen();
    await pressButton(phone, 'Close');
    expect(await screen.findByText('Balance 100 P')).toBeOnTheScreen();
  });
});

describe('the complete screen', () => {
  it('shows the shop and the transaction number', async () => {
    const { phone, member } = await openAmountForm({ points: 500 });

    await payAmount(phone, 300);

    await phone.waitForRoute('PaymentComplete');
    const { rows } = await callFunction(member, 'listHistory', { types: ['payment'] });
    expect(screen.getByText('Sakura Sweets')).toBeOnTheScreen();
    expect(screen.getByText(formatDigitGroups(rows[0].transactionNumber))).toBeOnTheScreen();
  });

  it("shows the server's time in Japan, whatever the phone's clock says", async () => {
    await setClock('2031-03-01T09:41:00+09:00');
    const { phone } = await openAmountForm({ points: 500 });

    await payAmount(phone, 300);

    expect(await screen.findByText('Mar 1, 2031 9:41:00')).toBeOnTheScreen();
    expect(screen.getByTestId('live-clock')).toHaveTextContent(/^9:41:\d\d$/);
  });

  if (Platform.OS === 'android') {
    it('goes Home on Android back', async () => {
      const { phone } = await openAmountForm({ points: 500 });
      await payAmount(phone, 300);
      await phone.waitForRoute('PaymentComplete');

      await phone.pressBack();

      expect(phone.getRouteName()).toBe('Home');
    });
  }
});
