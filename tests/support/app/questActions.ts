import { screen } from '@testing-library/react-native';

import { advanceClock } from '@dev/client/control';

import { renderApp } from '../renderApp';
import { pressButton } from './screenActions';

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

export async function startAdvert(phone, slotName = 'Key 1') {
  await pressButton(phone, `${slotName}: watch an advert`);
  await screen.findByTestId('video');
}

/** Plays the 15 seconds of the default advert to the end. */
export async function finishAdvert(phone) {
  await advanceClock(15_000);
  await phone.finishVideo();
}

/** Watches one advert, and returns to the quests. */
export async function earnAdvertKey(phone, slotName) {
  await startAdvert(phone, slotName);
  await finishAdvert(phone);
  await screen.findByText('You earned a key!');
  await pressButton(phone, 'Back to quests');
}

export async function earnCheckInKey(phone, spot) {
  await phone.setDevice({ position: getPositionAt(spot) });
  await pressButton(phone, `Check in at ${spot.name}`);
  await screen.findByText('You earned a key!');
  await pressButton(phone, 'Close');
}

export async function confirmBoxOpening(phone) {
  await pressButton(phone, 'Open with 1 key');
  await pressButton(phone, 'Open');
}
