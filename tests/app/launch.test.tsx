import { screen, waitFor } from '@testing-library/react-native';

import { getHomeBalance } from '../support/app/screenActions';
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

  expect(getHomeBalance()).toHaveAccessibleName('500 P');
});

describe("when Auth's reload of the saved user gets no response for 10 seconds", () => {
  let reload;
  let restart;

  beforeEach(async () => {
    const phone = await renderApp({ member: await createMember({ points: 500 }) });
    reload = network.holdRequest('accounts:lookup');
    restart = phone.restart();
    await waitFor(() => screen.getByTestId('full-screen-message'));
  });

  afterEach(async () => {
    await reload.release();
    await restart;
  });

  test('says to try again later', () => {
    expect(screen.getByText('Try again later')).toBeOnTheScreen();
  });

  test('opens Home in the same session once the response arrives', async () => {
    await reload.release();
    await restart;

    expect(screen.queryByText('Try again later')).toBeNull();
    expect(getHomeBalance()).toHaveAccessibleName('500 P');
  });
});
