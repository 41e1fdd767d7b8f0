import { openQuests } from '../openQuests';
import type { Scenarios } from '../phone';

export const scenarios: Scenarios = {
  async advert(phone, town) {
    phone.fail('claimAdvertKey');
    await openQuests(phone, town);
    await phone.tap('quests.video.ready');
    await phone.waitFor('quests.advert.remaining', { count: 6 });
    await phone.capture('playing');
    await phone.waitFor('quests.advert.claimFailed');
    await phone.capture('claimFailed');
    phone.respond('claimAdvertKey', { wallet: { points: 0, keys: 6 } });
    await phone.tap('common.retry');
    await phone.waitFor('quests.reward.title');
    await phone.capture('reward');
  },

  async interrupted(phone, town) {
    await openQuests(phone, town);
    await phone.tap('quests.video.ready');
    await phone.waitFor('quests.advert.mute');
    await phone.tap('common.close');
    await phone.capture('leave');
    await phone.setDevice({ isOnline: false });
    await phone.waitFor('common.offline.title');
    await phone.setDevice({ isOnline: true });
    await phone.capture('offline');
  },

  async start(phone, town) {
    phone.fail('startAdvertPlayback');
    await openQuests(phone, town);
    await phone.tap('quests.video.ready');
    await phone.capture('error');
    phone.hang('startAdvertPlayback');
    await phone.tap('common.retry');
    await phone.capture('loading');
  },

  async refused(phone, town) {
    phone.refuse('startAdvertPlayback', 'no_adverts');
    await openQuests(phone, town);
    await phone.tap('quests.video.ready');
  },

  async failed(phone, town) {
    await phone.page.route('**/*.mp4', (route) => route.abort());
    await openQuests(phone, town);
    await phone.tap('quests.video.ready');
    await phone.waitFor('quests.advert.failed');
  },

  async claim(phone, town) {
    phone.hang('claimAdvertKey');
    await openQuests(phone, town);
    await phone.tap('quests.video.ready');
    await phone.waitFor('quests.advert.thanks');
    await phone.capture('busy');
    await phone.waitFor('quests.advert.claimFailed');
    await phone.tap('quests.advert.back');
    await phone.capture('leave');
    await phone.tap('quests.advert.stay');
    phone.refuse('claimAdvertKey', 'playback_expired');
    await phone.tap('common.retry');
    await phone.capture('expired');
  },

  async pausedBySystem(phone, town) {
    await openQuests(phone, town);
    await phone.tap('quests.video.ready');
    await phone.waitFor('quests.advert.remaining', { count: 6 });
    await phone.page.evaluate(() => document.querySelector('video')?.pause());
    await phone.waitFor('quests.advert.keepWatching');
  },
};
