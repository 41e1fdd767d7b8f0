import { screen } from '@testing-library/react-native';
import Encoding from 'encoding-japanese';
import { Linking } from 'react-native';

import { fillField } from '../../support/app/accountActions';
import { getShopLink, openAmountForm } from '../../support/app/payActions';
import { pressButton } from '../../support/app/screenActions';
import { createMember } from '../../support/builders/members';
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
  fillField('Shop code', code);
  await pressButton(phone, 'Next');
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

  it('refuses a well-formed code that no shop has', async () => {
    const phone = await openScanner();

    await phone.scanCode(getShopLink({ qrToken: '000000000000' }));

    expect(screen.getByText(NOT_MEMBER_SHOP)).toBeOnTheScreen();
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
  });

  it('restarts the camera on return to the foreground', async () => {
    const phone = await openScanner();
    await phone.sendToBackground();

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

    await submitShopCode(phone, Encoding.toZenkakuCase(qrToken.match(/.{4}/g).join('-')));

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

  it('repeats a failed lookup on Retry', async () => {
    network.respondWithStatus('getShopByQrToken', 503, { times: 1 });
    const { phone } = await openAmountForm({ points: 500 });
    expect(screen.getByText('Try again later')).toBeOnTheScreen();

    await pressButton(phone, 'Retry');

    expect(screen.getByText('Sakura Sweets')).toBeOnTheScreen();
  });
});
