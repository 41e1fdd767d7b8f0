import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { setClock } from '@dev/client/control';

import { openQuests } from '../../support/app/questActions';
import { pressButton } from '../../support/app/screenActions';
import { createMember } from '../../support/builders/members';
import { createAdvert, disableQuest, QUEST_NOON, reportSteps } from '../../support/builders/quests';
import { network, renderApp } from '../../support/renderApp';

let member;

beforeEach(async () => {
  await setClock(QUEST_NOON);
  member = await createMember();
});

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

  await screen.findByText('1,200 steps');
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
  await screen.findByText('1,000 steps');
  await phone.sendToBackground();
  await phone.setDevice({ stepCount: 2_500 });

  await phone.returnToForeground();

  expect(await screen.findByText('2,500 steps')).toBeOnTheScreen();
  expect(network.getRequests('reportSteps').map(({ steps }) => steps)).toEqual([1_000, 2_500]);
});

it('unlocks one advert for each threshold met', async () => {
  await createAdvert();

  await openQuests(member, { stepCount: 6_000 });

  expect(await screen.findByLabelText('3,000 steps: watch an advert')).toBeOnTheScreen();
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

  expect(await screen.findByText('This step count is too high to be recorded.')).toBeOnTheScreen();
  expect(screen.getByText('0 steps')).toBeOnTheScreen();
});
