import { fireEvent, screen, within } from '@testing-library/react-native';

import { createMember } from '../support/builders/members';
import { renderApp } from '../support/renderApp';

test('check 9: the app opens to "No connection" in airplane mode, and Retry works after reconnecting', async () => {
  const member = await createMember({ points: 120 });
  const phone = await renderApp({
    member,
    device: { isOnline: false, reportsNetworkChanges: false },
  });
  expect(screen.getByText('No connection')).toBeOnTheScreen();

  await phone.setDevice({ isOnline: true });
  fireEvent.press(
    within(screen.getByTestId('full-screen-message')).getByRole('button', { name: 'Retry' }),
  );

  expect(await screen.findByText('120 P')).toBeOnTheScreen();
  expect(screen.queryByText('No connection')).toBeNull();
});
