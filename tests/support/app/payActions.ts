import { fireEvent, screen } from '@testing-library/react-native';

import { createMember } from '../builders/members';
import { createShop } from '../builders/town';
import { renderApp } from '../renderApp';
import { getButton } from './screenActions';

export function getShopLink(shop) {
  return `machikagi://pay/${shop.qrToken}`;
}

export async function scanShop(phone, shop, frameCount = 1) {
  await phone.navigate('Tabs', { screen: 'Pay' });
  await phone.scanCode(getShopLink(shop), frameCount);
}

/** Renders the app for a new member with `points`, and scans the code of a new shop. */
export async function openAmountForm({ points }) {
  const member = await createMember({ points });
  const shop = await createShop({ name: 'Sakura Sweets' });
  const phone = await renderApp({ member });
  await scanShop(phone, shop);
  return { phone, member, shop };
}

export function enterAmount(amount: number) {
  for (const digit of String(amount)) fireEvent.press(screen.getByLabelText(digit));
}

/** Enters `amount` and returns the confirm dialog's Pay button. */
export function openConfirmDialog(amount: number) {
  enterAmount(amount);
  fireEvent.press(getButton('Confirm'));
  return screen.findByRole('button', { name: /^Pay [\d,]+ P$/ });
}

export async function payAmount(phone, amount: number) {
  fireEvent.press(await openConfirmDialog(amount));
  await phone.waitForIdle();
}
