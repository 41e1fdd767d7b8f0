import { fireEvent, screen, within } from '@testing-library/react-native';

export function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name });
}

export function getHomeBalance() {
  return within(screen.getByTestId('balance-card')).getByLabelText(/ P$/);
}

export async function pressButton(phone, name: string) {
  fireEvent.press(await screen.findByRole('button', { name }));
  await phone.waitForIdle();
}
