import { fireEvent, screen, within } from '@testing-library/react-native';

import { pressButton } from './screenActions';

export function fillField(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

/** Opens the Menu tab, then presses each row of `rowNames` in turn. */
export async function openMenu(phone, ...rowNames: string[]) {
  await phone.navigate('Tabs', { screen: 'Menu' });
  for (const name of rowNames) await pressButton(phone, name);
}

export async function submitCode(phone, code: string, buttonName = 'Verify') {
  fillField('Verification code', code);
  await pressButton(phone, buttonName);
}

export async function pressDialogButton(phone, name: string) {
  fireEvent.press(within(await screen.findByTestId('dialog')).getByRole('button', { name }));
  await phone.waitForIdle();
}
