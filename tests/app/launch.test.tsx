import { screen } from '@testing-library/react-native';

import { createMember } from '../support/builders/members';
import { network, renderApp } from '../support/renderApp';

test('opens Home with one call for a signed-in member', async () => {
  const phone = await renderApp({ member: await createMember({ points: 500 }) });

  expect(phone.getRouteName()).toBe('Home');
  expect(network.getCallCount('getHome')).toBe(1);
});

test('shows the balance after a restart', async () => {
  const phone = await renderApp({ member: await createMember({ points: 500 }) });

  await phone.restart();

  expect(await screen.findByText(/500/)).toBeOnTheScreen();
});
