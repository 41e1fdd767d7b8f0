import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { setClock } from '@dev/client/control';
import { checkInAtSpot } from '@dev/client/quests';

import { getPositionAt, openQuests } from '../support/app/questActions';
import { pressButton } from '../support/app/screenActions';
import { createMember, getWallet } from '../support/builders/members';
import {
  createAdvert,
  createSpot,
  disableQuest,
  getCoordinatesAt,
  QUEST_NOON,
  reportSteps,
} from '../support/builders/quests';
import { network, renderApp } from '../support/renderApp';

let member;

beforeEach(async () => {
  await setClock(QUEST_NOON);
  member = await createMember();
});

describe('the quests screen', () => {
  it('loads with one call', async () => {
    await openQuests(member);

    expect(network.getCallCount('getQuests')).toBe(1);
  });

  it('offers Retry when it cannot be loaded', async () => {
    network.dropRequest('getQuests', { times: 1 });
    const phone = await openQuests(member);

    await pressButton(phone, 'Retry');

    expect(await screen.findByText('0/3 today')).toBeOnTheScreen();
  });

  it('shows a disabled quest as paused', async () => {
    await disableQuest('video');

    await openQuests(member);

    expect(screen.getByText('Paused')).toBeOnTheScreen();
    expect(screen.queryByText('0/3 today')).toBeNull();
  });

  it('says so when the town has no spots', async () => {
    await openQuests(member);

    expect(screen.getByText('No spots yet')).toBeOnTheScreen();
  });
});

describe('steps', () => {
  it('shows the count and the distance to the next key on Home', async () => {
    await renderApp({ member, device: { stepCount: 6_842 } });

    expect(await screen.findByText('6,842 steps')).toBeOnTheScreen();
    expect(screen.getByText('2,158 to the next key')).toBeOnTheScreen();
  });

  it('promises no key on Home while the health quest is disabled', async () => {
    await disableQuest('health');

    await renderApp({ member });

    expect(screen.getByText("Today's steps")).toBeOnTheScreen();
    expect(screen.queryByText(/next key/)).toBeNull();
  });

  it('reports the count for the day in Japan, not in the time zone of the phone', async () => {
    await setClock('2027-03-01T06:00:00+09:00');

    await renderApp({ member, device: { stepCount: 1_200 } });

    expect(network.getRequests('reportSteps')).toMatchObject([
      { localDate: '2027-03-01', steps: 1_200 },
    ]);
  });

  it('does not report a count that has not risen', async () => {
    await reportSteps(member, 4_000);

    await openQuests(member, { stepCount: 4_000 });

    expect(network.getCallCount('reportSteps')).toBe(0);
  });

  it('reports a higher count on return to the foreground', async () => {
    const phone = await renderApp({ member, device: { stepCount: 1_000 } });
    await phone.sendToBackground();
    await phone.setDevice({ stepCount: 2_500 });

    await phone.returnToForeground();

    expect(await screen.findByText('2,500 steps')).toBeOnTheScreen();
    expect(network.getRequests('reportSteps').map(({ steps }) => steps)).toEqual([1_000, 2_500]);
  });

  it('unlocks one advert for each threshold met', async () => {
    await createAdvert();

    await openQuests(member, { stepCount: 6_000 });

    expect(screen.getByLabelText('3,000 steps: watch an advert')).toBeOnTheScreen();
    expect(screen.getByLabelText('6,000 steps: watch an advert')).toBeOnTheScreen();
    expect(screen.getByLabelText('9,000 steps: locked')).toBeOnTheScreen();
  });

  it('reads the steps once the member grants the permission', async () => {
    const phone = await openQuests(member, {
      stepCount: 1_234,
      pedometerPermission: 'undetermined',
    });

    await pressButton(phone, 'Use my steps');

    expect(await screen.findByText('1,234 steps')).toBeOnTheScreen();
  });

  it('leads to Settings when the permission is blocked', async () => {
    const phone = await openQuests(member, { pedometerPermission: 'blocked' });

    await pressButton(phone, 'Settings');

    expect(screen.getByText('Step access needed')).toBeOnTheScreen();
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  it('reads the steps on return from Settings with the permission', async () => {
    const phone = await openQuests(member, { stepCount: 1_234, pedometerPermission: 'blocked' });
    await phone.sendToBackground();
    await phone.setDevice({ pedometerPermission: 'granted' });

    await phone.returnToForeground();

    expect(await screen.findByText('1,234 steps')).toBeOnTheScreen();
  });

  it.each([
    ['unavailable', 'This phone cannot count steps'],
    ['foregroundOnly', 'Steps count only while the app is open'],
  ])('explains the step source %s', async (stepSource, expectedText) => {
    await openQuests(member, { stepSource });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('shows why an impossible count was not recorded', async () => {
    await openQuests(member, { stepCount: 900_000 });

    expect(
      await screen.findByText('This step count is too high to be recorded.'),
    ).toBeOnTheScreen();
    expect(screen.getByText('0 steps')).toBeOnTheScreen();
  });
});

describe('the town walk', () => {
  let spot;

  beforeEach(async () => {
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

  it('shows "Location needed" with a Settings button when the permission is blocked', async () => {
    const phone = await openQuests(member, { locationPermission: 'blocked' });

    await pressButton(phone, 'Settings');

    expect(screen.getByText('Location needed')).toBeOnTheScreen();
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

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
});
