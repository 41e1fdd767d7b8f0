import { fireEvent, screen } from '@testing-library/react-native';

import { advanceClock } from '@dev/client/control';

import { renderApp } from '../renderApp';

export async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

export async function openQuests(member, device = {}) {
  const phone = await renderApp({ member, device });
  await phone.navigate('Quests');
  return phone;
}

export async function openTreasureBoxScreen(member) {
  const phone = await renderApp({ member });
  await phone.navigate('TreasureBox');
  return phone;
}

export function getPositionAt({ lat, lng }, accuracyM = 10) {
  return { lat, lng, accuracyM };
}

export async function startAdvert(slotName = 'Key 1') {
  await pressButton(`${slotName}: watch an advert`);
  await screen.findByTestId('video');
}

/** Plays the 15 seconds of the default advert to the end. */
export async function finishAdvert(phone) {
  await advanceClock(15_000);
  await phone.finishVideo();
}

/** Watches one advert, and returns to the quests. */
export async function earnAdvertKey(phone, slotName) {
  await startAdvert(slotName);
  await finishAdvert(phone);
  await screen.findByText('You earned a key!');
  await pressButton('Back to quests');
  await phone.waitForIdle();
}

export async function earnCheckInKey(phone, spot) {
  await phone.setDevice({ position: getPositionAt(spot) });
  await pressButton(`Check in at ${spot.name}`);
  await screen.findByText('You earned a key!');
  await pressButton('Close');
}

export async function confirmBoxOpening() {
  await pressButton('Open with 1 key');
  await pressButton('Open');
}
