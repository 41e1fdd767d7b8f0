import type { CallableResponse } from '@contract/callables';

import type { DemoTown } from '../../demoTown/demoTown';
import { getDemoCoordinates } from '../../demoTown/townSettings';
import type { DeviceState } from '../../standIns/device';
import type { Phone, Scenarios } from '../phone';

const NEAR_CLOCK_TOWER = { ...getDemoCoordinates(30, 65), accuracyM: 12 };
const CLOCK_TOWER = { name: '中央公園 時計台' };
const SHRINE = { name: '八幡神社' };
const WALLET = { points: 0, keys: 6 };

async function openQuests(
  phone: Phone,
  town: DemoTown,
  device: Partial<DeviceState> = {},
  changes: Partial<CallableResponse<'getQuests'>> = {},
): Promise<void> {
  phone.rewrite('getQuests', (quests) => ({ ...quests, ...changes }));
  await phone.launch({ member: town.regular, device: { position: NEAR_CLOCK_TOWER, ...device } });
  await phone.navigate('Quests');
}

export const scenarios: Scenarios = {
  async quests(phone, town) {
    await openQuests(phone, town);
    await phone.capture('top');
    await phone.scrollToEnd();
    await phone.capture('end');
    await phone.tap('quests.town.map');
    await phone.capture('map');
    await phone.tap('quests.location.showCurrent');
    await phone.capture('mapNearby');
  },

  async loading(phone, town) {
    await phone.launch({ member: town.regular });
    await phone.scrollToEnd();
    await phone.capture('homeSteps');
    phone.fail('getQuests');
    await phone.navigate('SpotMap');
    await phone.capture('error');
    phone.hang('getQuests');
    await phone.navigate('Quests');
    await phone.capture('skeleton');
  },

  async complete(phone, town) {
    await openQuests(phone, town, {}, { steps: 10_215, advertKeyCounts: { video: 3, health: 3 } });
    await phone.tap('quests.video.title');
  },

  async noContent(phone, town) {
    await openQuests(phone, town, { stepSource: 'unavailable' }, { hasAdverts: false, spots: [] });
  },

  async paused(phone, town) {
    const enabledQuests = { video: false, health: true, town: false };
    await openQuests(phone, town, { stepSource: 'foregroundOnly' }, { enabledQuests });
  },

  async firstUse(phone, town) {
    const device = {
      pedometerPermission: 'undetermined',
      locationPermission: 'undetermined',
    } as const;
    await openQuests(phone, town, device, { advertKeyCounts: { video: 0, health: 0 } });
  },

  async denied(phone, town) {
    await openQuests(phone, town, {
      pedometerPermission: 'blocked',
      locationPermission: 'blocked',
    });
    await phone.capture('list');
    await phone.tap('quests.town.map');
    await phone.capture('map');
  },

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
    phone.respond('createCheckIn', { wallet: WALLET });
    await phone.tap('quests.town.checkInAt', CLOCK_TOWER);
    await phone.waitFor('quests.reward.title');
    await phone.capture('completed');
  },

  async advert(phone, town) {
    phone.fail('claimAdvertKey');
    await openQuests(phone, town);
    await phone.tap('quests.video.ready');
    await phone.waitFor('quests.advert.remaining', { count: 6 });
    await phone.capture('playing');
    await phone.waitFor('quests.advert.claimFailed');
    await phone.capture('claimFailed');
    phone.respond('claimAdvertKey', { wallet: WALLET });
    await phone.tap('common.retry');
    await phone.waitFor('quests.reward.title');
    await phone.capture('reward');
  },

  async advertInterrupted(phone, town) {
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
};
