import { callFunction } from '@dev/client/callables';
import { advanceClock, setClock } from '@dev/client/control';
import { watchAdvert } from '@dev/client/quests';

import { createMember } from '../../support/builders/members';
import {
  createAdvert,
  disableQuest,
  QUEST_NOON,
  reportSteps,
  watchAdverts,
} from '../../support/builders/quests';
import { callAsTown } from '../../support/builders/town';
import { readRowAmounts, readRows, readWallet } from '../../support/serverLedger';

const DURATION_MS = 15_000;

let member;
let advert;

beforeEach(async () => {
  await setClock(QUEST_NOON);
  member = await createMember();
  advert = await createAdvert({ sponsorName: 'Sakura Sweets', durationSeconds: 15 });
});

function startPlayback(quest = 'video') {
  return callFunction(member, 'startAdvertPlayback', { quest });
}

function claimKey({ advertPlaybackId }, caller = member) {
  return callFunction(caller, 'claimAdvertKey', { advertPlaybackId });
}

async function completePlayback(quest = 'video') {
  const playback = await startPlayback(quest);
  await advanceClock(DURATION_MS);
  return playback;
}

describe('a playback', () => {
  it('grants one key once the duration has passed', async () => {
    await claimKey(await completePlayback());

    expect(await readRows(member)).toMatchObject([
      { currency: 'keys', type: 'video', amount: 1, label: 'Sakura Sweets', refId: advert.id },
    ]);
  });

  it('is refused 1 ms before the duration has passed', async () => {
    const playback = await startPlayback();
    await advanceClock(DURATION_MS - 1);

    await expect(claimKey(playback)).rejects.toMatchObject({ reason: 'playback_incomplete' });
  });

  it('answers a repeated claim with the wallet and no second key', async () => {
    const playback = await completePlayback();
    await claimKey(playback);

    expect(await claimKey(playback)).toEqual({ wallet: { points: 0, keys: 1 } });
  });

  it('is replaced by a later playback', async () => {
    const firstPlayback = await startPlayback('video');
    await completePlayback('video');

    await expect(claimKey(firstPlayback)).rejects.toMatchObject({ reason: 'playback_expired' });
  });

  it('expires after an hour', async () => {
    const playback = await startPlayback();
    await advanceClock(60 * 60_000);

    await expect(claimKey(playback)).rejects.toMatchObject({ reason: 'playback_expired' });
  });

  it('cannot be claimed by another member', async () => {
    const playback = await completePlayback();

    await expect(claimKey(playback, await createMember())).rejects.toMatchObject({
      reason: 'playback_expired',
    });
  });

  it('still grants its key after the town disables the quest', async () => {
    const playback = await completePlayback();
    await disableQuest('video');

    expect((await claimKey(playback)).wallet.keys).toBe(1);
  });

  it('does not count toward the limit when it is abandoned', async () => {
    for (let index = 0; index < 3; index++) await startPlayback();

    await watchAdverts(member, 'video', 3);

    expect((await readWallet(member)).keys).toBe(3);
  });

  it('shows each advert before it repeats one', async () => {
    await createAdvert({ sponsorName: 'Cafe' });
    await createAdvert({ sponsorName: 'Onsen' });

    const playbacks = [await startPlayback(), await startPlayback(), await startPlayback()];

    const sponsorNames = playbacks.map((playback) => playback.advert.sponsorName);
    expect(sponsorNames.sort()).toEqual(['Cafe', 'Onsen', 'Sakura Sweets']);
  });

  it('does not start without an active advert', async () => {
    await callAsTown('POST', `/v1/adverts/${advert.id}/deactivate`);

    await expect(startPlayback()).rejects.toMatchObject({ reason: 'no_adverts' });
  });

  it.each(['video', 'health'])('does not start while the %s quest is disabled', async (quest) => {
    await disableQuest(quest);

    await expect(startPlayback(quest)).rejects.toMatchObject({ reason: 'quest_disabled' });
  });
});

describe('the video quest', () => {
  it('refuses a fourth playback on one day', async () => {
    await watchAdverts(member, 'video', 3);

    await expect(startPlayback()).rejects.toMatchObject({
      status: 400,
      text: 'Daily limit reached.',
    });
  });

  it('allows the next key at 00:00 Japan time', async () => {
    await setClock('2027-03-01T23:58:00+09:00');
    await watchAdverts(member, 'video', 3);
    await setClock('2027-03-02T00:00:00+09:00');

    expect((await watchAdvert(member, 'video')).wallet.keys).toBe(4);
  });

  it('does not reset at 09:00 Japan time, which is midnight in UTC', async () => {
    await setClock('2027-03-01T08:58:00+09:00');
    await watchAdverts(member, 'video', 3);
    await setClock('2027-03-01T09:00:00+09:00');

    await expect(startPlayback()).rejects.toMatchObject({ reason: 'daily_limit_reached' });
  });

  it('counts a playback that crosses midnight toward the new day', async () => {
    await setClock('2027-03-01T23:59:50+09:00');

    await watchAdvert(member, 'video');

    const { advertKeyCounts } = await callFunction(member, 'getQuests', {});
    expect(advertKeyCounts).toEqual({ video: 1, health: 0 });
  });

  it('grants one key for concurrent claims of one playback', async () => {
    const playback = await completePlayback();

    await Promise.all([claimKey(playback), claimKey(playback), claimKey(playback)]);

    expect(await readRowAmounts(member)).toEqual([1]);
  });

  it('stays at the limit when parallel playbacks are claimed concurrently', async () => {
    await watchAdverts(member, 'video', 2);
    const playbacks = await Promise.all([startPlayback(), startPlayback(), startPlayback()]);
    await advanceClock(DURATION_MS);

    await Promise.allSettled(playbacks.map((playback) => claimKey(playback)));

    expect(await readRowAmounts(member)).toEqual([1, 1, 1]);
  });

  it('stays at the limit when a playback starts during the last claim', async () => {
    await watchAdverts(member, 'video', 2);
    const playback = await completePlayback();

    const [, nextStart] = await Promise.allSettled([claimKey(playback), startPlayback()]);
    await advanceClock(DURATION_MS);
    if (nextStart.status === 'fulfilled') await claimKey(nextStart.value);

    expect(await readRowAmounts(member)).toEqual([1, 1, 1]);
  });
});

describe('the health quest', () => {
  it.each([
    [2_999, 0],
    [3_000, 1],
    [5_999, 1],
    [6_000, 2],
    [8_999, 2],
  ])('with %i steps unlocks %i adverts', async (steps, advertCount) => {
    await reportSteps(member, steps);
    await watchAdverts(member, 'health', advertCount);

    await expect(startPlayback('health')).rejects.toMatchObject({
      reason: 'step_threshold_not_met',
    });
  });

  it('refuses a fourth playback however high the count', async () => {
    await reportSteps(member, 30_000);
    await watchAdverts(member, 'health', 3);

    await expect(startPlayback('health')).rejects.toMatchObject({ reason: 'daily_limit_reached' });
  });

  it('is counted apart from the video quest', async () => {
    await reportSteps(member, 9_000);

    await watchAdverts(member, 'video', 3);
    await watchAdverts(member, 'health', 3);

    expect((await readWallet(member)).keys).toBe(6);
  });

  it('grants the key of a playback that crosses midnight', async () => {
    await setClock('2027-03-01T23:59:50+09:00');
    await reportSteps(member, 3_000);

    await watchAdvert(member, 'health');

    expect(await readRows(member)).toMatchObject([{ type: 'health', localDate: '2027-03-02' }]);
  });
});
