import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { setClock } from '@dev/client/control';
import { checkInAtSpot } from '@dev/client/quests';

import { getPositionAt, openQuests } from '../../support/app/questActions';
import { pressButton } from '../../support/app/screenActions';
import { createMember, getWallet } from '../../support/builders/members';
import { createSpot, getCoordinatesAt, QUEST_NOON } from '../../support/builders/quests';
import { network } from '../../support/renderApp';

let member;
let spot;

beforeEach(async () => {
  await setClock(QUEST_NOON);
  member = await createMember();
  spot = await createSpot({ name: 'Clock Tower' });
});

it('lists the spots by distance', async () => {
  await createSpot({ name: 'Library', ...getCoordinatesAt(1_200) });
  await createSpot({ name: 'Shrine', ...getCoordinatesAt(900) });

  await openQuests(member, { position: getPositionAt(getCoordinatesAt(1_240)) });

  const distances = await screen.findAllByText(/ away$/);
  expect(distances.map((text) => text.props.children)).toEqual([
    '40 m away',
    '340 m away',
    '1.2 km away',
  ]);
});

it.each([
  ['too far', getPositionAt(getCoordinatesAt(350)), /You are 350 m away/],
  ['inaccurate', getPositionAt(getCoordinatesAt(0), 150), /not accurate enough/],
  ['switched off', 'disabled', /Location is switched off/],
  ['not found', 'unavailable', /Your position was not found/],
])('explains a position that is %s', async (_description, position, expectedText) => {
  const phone = await openQuests(member, { position });

  await pressButton(phone, 'Check in at Clock Tower');

  expect(await screen.findByTestId('dialog')).toHaveTextContent(expectedText);
});

it.each(['denied', 'blocked'])(
  'shows "Location needed" with a Settings button when the permission is %s',
  async (locationPermission) => {
    const phone = await openQuests(member, { locationPermission });

    await pressButton(phone, 'Settings');

    expect(screen.getByText('Location needed')).toBeOnTheScreen();
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  },
);

it('shows the distances on return from Settings with the permission', async () => {
  const position = getPositionAt(getCoordinatesAt(40));
  const phone = await openQuests(member, { locationPermission: 'blocked', position });
  await phone.sendToBackground();
  await phone.setDevice({ locationPermission: 'granted' });

  await phone.returnToForeground();

  expect(await screen.findByText('40 m away')).toBeOnTheScreen();
});

it('asks for the permission at the first check-in', async () => {
  const phone = await openQuests(member, {
    locationPermission: 'undetermined',
    position: getPositionAt(spot),
  });

  await pressButton(phone, 'Check in at Clock Tower');

  expect(await screen.findByText('You earned a key!')).toBeOnTheScreen();
});

it('sends nothing when the member denies the permission', async () => {
  const phone = await openQuests(member, {
    locationPermission: 'undetermined',
    promptAnswer: 'denied',
  });

  await pressButton(phone, 'Check in at Clock Tower');

  expect(await screen.findByTestId('dialog')).toHaveTextContent(/Location needed/);
  expect(network.getCallCount('createCheckIn')).toBe(0);
});

it("shows the server's refusal when the list is out of date", async () => {
  const phone = await openQuests(member, { position: getPositionAt(spot) });
  await checkInAtSpot(member, spot);

  await pressButton(phone, 'Check in at Clock Tower');

  expect(await screen.findByText('Already checked in today.')).toBeOnTheScreen();
});

it('grants one key on Retry after a lost response', async () => {
  const phone = await openQuests(member, { position: getPositionAt(spot) });
  network.dropResponse('createCheckIn', { times: 1 });
  await pressButton(phone, 'Check in at Clock Tower');
  await screen.findByText('Try again later');

  await pressButton(phone, 'Retry');

  expect(await screen.findByText('You earned a key!')).toBeOnTheScreen();
  expect((await getWallet(member)).keys).toBe(1);
});

it('draws the radius of each spot on the map', async () => {
  await createSpot({ name: 'Library', ...getCoordinatesAt(500) });
  const phone = await openQuests(member);

  await pressButton(phone, 'Map');

  expect(await screen.findAllByTestId('map-circle')).toHaveLength(2);
});

it('checks in at the spot that is selected on the map', async () => {
  const library = await createSpot({ name: 'Library', ...getCoordinatesAt(50) });
  const phone = await openQuests(member, { position: getPositionAt(spot) });
  await pressButton(phone, 'Map');
  await pressButton(phone, 'Library');

  await pressButton(phone, 'Check in at Library');

  expect(await screen.findByText(`You checked in at ${library.name}.`)).toBeOnTheScreen();
});
