import { NEAR_CLOCK_TOWER, openQuests } from '../openQuests';
import type { Scenarios } from '../phone';

const CLOCK_TOWER = { name: '中央公園 時計台' };
const SHRINE = { name: '八幡神社' };

export const scenarios: Scenarios = {
  async checkIn(phone, town) {
    await openQuests(phone, town);
    await phone.tap('quests.town.checkInAt', SHRINE);
    await phone.capture('tooFar');
    await phone.setDevice({ position: { ...NEAR_CLOCK_TOWER, accuracyM: 400 } });
    await phone.tap('common.retry');
    await phone.capture('poorAccuracy');
    await phone.setDevice({ position: 'disabled' });
    await phone.tap('common.retry');
    await phone.capture('disabled');
    await phone.tap('common.close');
    await phone.setDevice({ position: NEAR_CLOCK_TOWER });
    phone.respond('createCheckIn', { wallet: { points: 0, keys: 6 } });
    await phone.tap('quests.town.checkInAt', CLOCK_TOWER);
    await phone.waitFor('quests.reward.title');
    await phone.capture('completed');
  },

  async busy(phone, town) {
    phone.hang('createCheckIn');
    await openQuests(phone, town);
    await phone.tap('quests.town.checkInAt', CLOCK_TOWER);
  },

  async failed(phone, town) {
    phone.fail('createCheckIn');
    await openQuests(phone, town);
    await phone.tap('quests.town.checkInAt', CLOCK_TOWER);
    await phone.capture('unknown');
    await phone.setDevice({ position: 'unavailable' });
    await phone.tap('common.retry');
    await phone.capture('unavailable');
    await phone.setDevice({ locationPermission: 'blocked' });
    await phone.tap('common.retry');
    await phone.capture('blocked');
  },

  async refused(phone, town) {
    phone.refuse('createCheckIn', 'already_checked_in');
    await openQuests(phone, town);
    await phone.tap('quests.town.checkInAt', CLOCK_TOWER);
  },
};
