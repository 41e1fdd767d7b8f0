import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { callFunction } from '@dev/client/callables';

import { openMenu } from '../../support/app/accountActions';
import { createMember } from '../../support/builders/members';
import { network, renderApp } from '../../support/renderApp';

let member;
let phone;

beforeEach(async () => {
  member = await createMember();
  phone = await renderApp({ member });
  await openMenu(phone, 'Notification settings');
  await screen.findByText('Notify me about');
});

function getSwitch(name) {
  return screen.getByRole('switch', { name });
}

it('saves a switch', async () => {
  fireEvent.press(getSwitch('Shop notices'));
  await phone.waitForIdle();

  expect(getSwitch('Shop notices')).not.toBeChecked();
  expect(await callFunction(member, 'getNotificationSettings', {})).toEqual({
    settings: { town: true, shops: false, points: true },
  });
});

it('moves a switch back, and says so, when it cannot be saved', async () => {
  network.dropRequest('updateNotificationSetting');

  fireEvent.press(getSwitch('Shop notices'));

  expect(await screen.findByText('Try again later')).toBeOnTheScreen();
  await waitFor(() => expect(getSwitch('Shop notices')).toBeChecked());
});

it('keeps both changes when their responses arrive out of order', async () => {
  const firstResponse = network.holdResponse('updateNotificationSetting');
  fireEvent.press(getSwitch('Shop notices'));
  await phone.waitForIdle();
  fireEvent.press(getSwitch('Points'));
  await phone.waitForIdle();

  await firstResponse.release();
  await phone.waitForIdle();

  expect(screen.getAllByRole('switch', { checked: false })).toHaveLength(2);
});
