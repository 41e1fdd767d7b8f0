import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { advanceClock, setClock } from '@dev/client/control';

import {
  earnAdvertKey,
  finishAdvert,
  openQuests,
  startAdvert,
} from '../../support/app/questActions';
import { pressButton } from '../../support/app/screenActions';
import { createMember } from '../../support/builders/members';
import { createAdvert, QUEST_NOON, watchAdverts } from '../../support/builders/quests';
import { callAsTown } from '../../support/builders/town';
import { network } from '../../support/renderApp';

let member;
let advert;

beforeEach(async () => {
  await setClock(QUEST_NOON);
  member = await createMember();
  advert = await createAdvert({ sponsorName: 'Sakura Sweets', durationSeconds: 15 });
});

describe('while an advert plays', () => {
  let phone;

  beforeEach(async () => {
    phone = await openQuests(member);
    await startAdvert(phone);
  });

  it('shows the sponsor and the remaining time', async () => {
    await phone.advanceVideo(5);

    expect(screen.getByText('Sakura Sweets')).toBeOnTheScreen();
    expect(screen.getByText('10 seconds to your key')).toBeOnTheScreen();
  });

  it('mutes the video', async () => {
    await pressButton(phone, 'Mute');

    expect(screen.getByTestId('video')).toHaveProp('isMuted', true);
  });

  it('pauses and warns before closing', async () => {
    await pressButton(phone, 'Close');

    expect(await screen.findByText('Stop watching?')).toBeOnTheScreen();
    expect(screen.getByTestId('video')).toHaveProp('isPaused', true);
  });

  if (Platform.OS === 'android') {
    it('warns on the back button', async () => {
      await phone.pressBack();

      expect(await screen.findByText('Stop watching?')).toBeOnTheScreen();
    });
  }

  it('resumes when the member keeps watching', async () => {
    await pressButton(phone, 'Close');

    await pressButton(phone, 'Keep watching');

    expect(screen.getByTestId('video')).toHaveProp('isPaused', false);
  });

  describe('after a pause by the system', () => {
    beforeEach(() => phone.pauseVideoBySystem());

    it('stays paused', () => {
      expect(screen.getByTestId('video')).toHaveProp('isPaused', true);
    });

    it('resumes when the member keeps watching', async () => {
      await pressButton(phone, 'Keep watching');

      expect(screen.getByTestId('video')).toHaveProp('isPaused', false);
    });

    it('also resumes from the warning before closing', async () => {
      await pressButton(phone, 'Close');

      await pressButton(phone, 'Keep watching');

      expect(screen.getByTestId('video')).toHaveProp('isPaused', false);
    });
  });

  it('grants nothing when the member leaves', async () => {
    await pressButton(phone, 'Close');

    await pressButton(phone, 'Leave');

    expect(screen.getByText('0/3 today')).toBeOnTheScreen();
    expect(network.getCallCount('claimAdvertKey')).toBe(0);
  });

  it('ends the playback without a claim when the app goes to the background', async () => {
    await phone.sendToBackground();
    await phone.returnToForeground();

    expect(screen.getByText('The advert was interrupted')).toBeOnTheScreen();
    expect(screen.queryByTestId('video')).toBeNull();
    expect(network.getCallCount('claimAdvertKey')).toBe(0);
  });

  it('ends the playback without a claim when the phone goes offline', async () => {
    await phone.setDevice({ isOnline: false });
    await phone.setDevice({ isOnline: true });

    expect(screen.getByText('The advert was interrupted')).toBeOnTheScreen();
    expect(screen.queryByTestId('video')).toBeNull();
    expect(network.getCallCount('claimAdvertKey')).toBe(0);
  });

  it('grants nothing after a playback error', async () => {
    await phone.failVideo();

    expect(screen.getByText('The advert could not be played')).toBeOnTheScreen();
    expect(network.getCallCount('claimAdvertKey')).toBe(0);
  });

  it('grants the key for a new playback after an error', async () => {
    await phone.failVideo();
    await pressButton(phone, 'Watch from the start');
    await screen.findByTestId('video');

    await finishAdvert(phone);

    expect(await screen.findByText('You now have 1 key.')).toBeOnTheScreen();
  });

  it.each(['dropRequest', 'dropResponse'])('grants one key on Retry after %s', async (fault) => {
    network[fault]('claimAdvertKey', { times: 1 });
    await finishAdvert(phone);
    await screen.findByText('Try again later');

    await pressButton(phone, 'Retry');

    expect(await screen.findByText('You now have 1 key.')).toBeOnTheScreen();
  });

  it('repeats a failed claim after a reconnection', async () => {
    network.dropRequest('claimAdvertKey', { times: 1 });
    await finishAdvert(phone);

    await phone.setDevice({ isOnline: false });
    await phone.setDevice({ isOnline: true });

    expect(await screen.findByText('You now have 1 key.')).toBeOnTheScreen();
  });

  it('warns before leaving an unconfirmed claim', async () => {
    network.dropRequest('claimAdvertKey');
    await finishAdvert(phone);

    await pressButton(phone, 'Back to quests');

    expect(await screen.findByText('Leave without your key?')).toBeOnTheScreen();
  });

  it('offers a new playback when this one has expired', async () => {
    await advanceClock(60 * 60_000);

    await phone.finishVideo();

    expect(await screen.findByRole('button', { name: 'Watch from the start' })).toBeOnTheScreen();
  });

  it('leads from the earned key to the treasure box', async () => {
    await finishAdvert(phone);

    await pressButton(phone, 'Go to the treasure box');

    expect(phone.getRouteName()).toBe('TreasureBox');
  });
});

it('says so when the town has no adverts', async () => {
  await callAsTown('POST', `/v1/adverts/${advert.id}/deactivate`);

  await openQuests(member);

  expect(screen.getByText('There are no adverts right now.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /watch an advert/ })).toBeNull();
});

it("shows the server's refusal, and no advert, when the screen is out of date", async () => {
  const phone = await openQuests(member);
  await watchAdverts(member, 'video', 3);

  await pressButton(phone, 'Key 1: watch an advert');

  expect(await screen.findByText('Daily limit reached.')).toBeOnTheScreen();
  expect(screen.queryByTestId('video')).toBeNull();
});

it('offers Retry when the playback cannot be started', async () => {
  const phone = await openQuests(member);
  network.dropRequest('startAdvertPlayback', { times: 1 });
  await pressButton(phone, 'Key 1: watch an advert');

  await pressButton(phone, 'Retry');

  expect(await screen.findByTestId('video')).toHaveProp('url', advert.videoUrl);
});

it('counts a health advert apart from the video quest', async () => {
  const phone = await openQuests(member, { stepCount: 3_000 });

  await earnAdvertKey(phone, '3,000 steps');

  expect(screen.getByLabelText('3,000 steps: earned')).toBeOnTheScreen();
  expect(screen.getByText('0/3 today')).toBeOnTheScreen();
});

// The tests' time zone is Los Angeles.
it('resets the open screen at midnight in Japan', async () => {
  await watchAdverts(member, 'video', 3);
  await setClock('2027-03-01T23:59:58+09:00');
  await openQuests(member);
  expect(screen.getByText('3/3 today')).toBeOnTheScreen();

  await setClock('2027-03-02T00:00:00+09:00');

  expect(await screen.findByText('0/3 today')).toBeOnTheScreen();
});
