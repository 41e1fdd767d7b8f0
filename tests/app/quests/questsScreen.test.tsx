import { screen } from '@testing-library/react-native';

import { setClock } from '@dev/client/control';

import { openQuests } from '../../support/app/questActions';
import { pressButton } from '../../support/app/screenActions';
import { createMember } from '../../support/builders/members';
import { disableQuest, QUEST_NOON } from '../../support/builders/quests';
import { network } from '../../support/renderApp';

let member;

beforeEach(async () => {
  await setClock(QUEST_NOON);
  member = await createMember();
});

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
