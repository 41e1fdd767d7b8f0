import { screen } from '@testing-library/react-native';

import { setClock } from '@dev/client/control';

import {
  confirmBoxOpening,
  earnAdvertKey,
  earnCheckInKey,
  openQuests,
  openTreasureBoxScreen,
} from '../support/app/questActions';
import { pressButton } from '../support/app/screenActions';
import { createMember, getWallet } from '../support/builders/members';
import {
  createAdvert,
  createSpot,
  earnKeys,
  getCoordinatesAt,
  QUEST_NOON,
  setPrizes,
} from '../support/builders/quests';

let member;

beforeEach(async () => {
  await setClock(QUEST_NOON);
  member = await createMember();
});

test('check 4: three adverts give three keys, and a fourth is refused', async () => {
  await createAdvert();
  const phone = await openQuests(member);
  expect(screen.getByText('0/3 today')).toBeOnTheScreen();

  for (const slotName of ['Key 1', 'Key 2', 'Key 3']) await earnAdvertKey(phone, slotName);
  await pressButton(phone, /3\/3 today/);

  expect(await screen.findByText('Daily limit reached.')).toBeOnTheScreen();
  expect(screen.queryByTestId('video')).toBeNull();
  expect(screen.getByLabelText('3 keys')).toBeOnTheScreen();
  expect((await getWallet(member)).keys).toBe(3);
});

test('check 5: a second check-in at one spot on one day is refused', async () => {
  const spot = await createSpot({ name: 'Spot A' });
  const phone = await openQuests(member);

  await earnCheckInKey(phone, spot);
  await pressButton(phone, 'Spot A: done today');

  expect(await screen.findByText('Already checked in today.')).toBeOnTheScreen();
  expect(screen.getByLabelText('1 key')).toBeOnTheScreen();
  expect((await getWallet(member)).keys).toBe(1);
});

test('check 6: check-ins at three spots give three keys', async () => {
  const spots = [
    await createSpot({ name: 'Spot A', ...getCoordinatesAt(0) }),
    await createSpot({ name: 'Spot B', ...getCoordinatesAt(500) }),
    await createSpot({ name: 'Spot C', ...getCoordinatesAt(1_000) }),
  ];
  const phone = await openQuests(member);

  for (const spot of spots) await earnCheckInKey(phone, spot);

  expect(await screen.findByLabelText('3 keys')).toBeOnTheScreen();
  expect((await getWallet(member)).keys).toBe(3);
});

test('check 7: opening the box takes one of two keys, and the prize appears in History', async () => {
  await earnKeys(member, 2);
  await setPrizes([{ points: 10, weight: 1 }]);
  const phone = await openTreasureBoxScreen(member);

  await confirmBoxOpening(phone);

  expect(await screen.findByLabelText('You won 10 P')).toBeOnTheScreen();
  expect(screen.getByLabelText('1 key')).toBeOnTheScreen();
  await phone.navigate('History');
  expect(await screen.findByTestId('history-row')).toHaveTextContent(/Treasure Box prize.*\+10 P/);
});
