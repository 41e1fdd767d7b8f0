import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';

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
import { createMember, creditPoints, getWallet } from '../../support/builders/members';
import { createShop } from '../../support/builders/town';
import { network, renderApp } from '../../support/renderApp';

const NOT_MEMBER_SHOP = 'This code is not a member shop.';

async function openScanner(device = {}) {
  const phone = await renderApp({ member: await createMember(), device });
  await phone.navigate('Tabs', { screen: 'Pay' });
  return phone;
}

async function submitShopCode(phone, code) {
  await pressButton(phone, 'Enter the code');
  fireEvent.changeText(screen.getByLabelText('Shop code'), code);
  await pressButton(phone, 'Next');
}

function getAmount() {
  return within(screen.getByTestId('amount')).getByLabelText(/ P$/);
}

describe('scanning', () => {
  it('makes one lookup and opens one screen for a code reported five times', async () => {
    const phone = await openScanner();

    await phone.scanCode(getShopLink(await createShop()), 5);

    expect(network.getCallCount('getShopByQrToken')).toBe(1);
    await pressButton(phone, 'Back');
    expect(phone.getRouteName()).toBe('Pay');
  });

  it('refuses a foreign QR code without a lookup', async () => {
    const phone = await openScanner();

    await phone.scanCode('https://example.jp/menu');

    expect(screen.getByText(NOT_MEMBER_SHOP)).toBeOnTheScreen();
    expect(network.getCallCount('getShopByQrToken')).toBe(0);
  });

  it("reads a shop's code after a foreign one", async () => {
    const phone = await openScanner();
    await phone.scanCode('https://example.jp/menu');

    await phone.scanCode(getShopLink(await createShop({ name: 'Sakura Sweets' })));

    expect(screen.getByText('Sakura Sweets')).toBeOnTheScreen();
  });

  it('refuses the code of an inactive shop', async () => {
    const phone = await openScanner();

    await phone.scanCode(getShopLink(await createShop({ active: false })));

    expect(screen.getByText(NOT_MEMBER_SHOP)).toBeOnTheScreen();
  });

  it('turns the torch on', async () => {
    const phone = await openScanner();

    await pressButton(phone, 'Turn the light on');

    expect(screen.getByTestId('camera')).toBeSelected();
  });

  it('releases the camera on another tab', async () => {
    const phone = await openScanner();

    await phone.navigate('Tabs', { screen: 'Home' });

    expect(screen.queryByTestId('camera', { includeHiddenElements: true })).toBeNull();
  });

  it('releases the camera while in the background', async () => {
    const phone = await openScanner();

    await phone.sendToBackground();
    expect(screen.queryByTestId('camera')).toBeNull();

    await phone.returnToForeground();
    expect(screen.getByTestId('camera')).toBeOnTheScreen();
  });

  it('starts the camera once the permission is granted', async () => {
    const phone = await openScanner({ cameraPermission: 'undetermined' });

    await pressButton(phone, 'Continue');

    expect(screen.getByTestId('camera')).toBeOnTheScreen();
  });

  it('offers Settings when the permission is blocked', async () => {
    const phone = await openScanner({ cameraPermission: 'blocked' });

    await pressButton(phone, 'Settings');

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  it('restarts a failed camera on Retry', async () => {
    const phone = await openScanner({ isCameraAvailable: false });
    await phone.setDevice({ isCameraAvailable: true });

    await pressButton(phone, 'Retry');

    expect(screen.getByTestId('camera')).toBeOnTheScreen();
  });
});

describe('typed codes and links', () => {
  it('accepts a code in grouped full-width digits', async () => {
    const phone = await openScanner({ cameraPermission: 'blocked' });
    const { qrToken } = await createShop({ name: 'Sakura Sweets' });
    const fullWidthToken = qrToken.replace(/\d/g, (digit) => '０１２３４５６７８９'[digit]);

    await submitShopCode(phone, fullWidthToken.match(/.{4}/g).join('－'));

    expect(screen.getByText('Sakura Sweets')).toBeOnTheScreen();
  });

  it('asks for all digits of a short code', async () => {
    const phone = await openScanner();

    await submitShopCode(phone, '1234');

    expect(screen.getByText('Enter all 12 digits.')).toBeOnTheScreen();
  });

  it("opens the amount screen when a shop's link launches the app", async () => {
    const member = await createMember({ points: 500 });
    const shop = await createShop({ name: 'Sakura Sweets' });

    await renderApp({ member, launchLink: getShopLink(shop) });

    expect(await screen.findByText('Sakura Sweets')).toBeOnTheScreen();
  });

  it("does not carry an amount over to another shop's link", async () => {
    const { phone } = await openAmountForm({ points: 500 });
    enterAmount(300);

    await phone.openLink(getShopLink(await createShop({ name: 'Komorebi Cafe' })));

    expect(screen.getByText('Komorebi Cafe')).toBeOnTheScreen();
    expect(getAmount()).toHaveAccessibleName('0 P');
  });

  it('repeats a failed lookup on Retry', async () => {
    network.respondWithStatus('getShopByQrToken', 503, { times: 1 });
    const { phone } = await openAmountForm({ points: 500 });
    expect(screen.getByText('Try again later')).toBeOnTheScreen();

    await pressButton(phone, 'Retry');

    expect(screen.getByText('Sakura Sweets')).toBeOnTheScreen();
  });
});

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
    expect(screen.getByText('Balance 100 P')).toBeOnTheScreen();
  });
});

describe('the complete screen', () => {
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
