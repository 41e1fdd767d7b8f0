import { openQuests } from '../openQuests';
import type { Scenarios } from '../phone';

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
    await phone.tap('quests.health.permissionPrompt');
  },

  async denied(phone, town) {
    await openQuests(phone, town, {
      pedometerPermission: 'blocked',
      locationPermission: 'blocked',
    });
    await phone.tap('quests.health.deniedMessage');
    await phone.capture('list');
    await phone.tap('quests.town.map');
    await phone.capture('map');
  },

  async stepSyncFailed(phone, town) {
    phone.fail('reportSteps');
    await openQuests(phone, town, { stepCount: 8000 });
    await phone.tap('quests.health.syncFailed');
  },

  async stepsDenied(phone, town) {
    await openQuests(phone, town, { pedometerPermission: 'denied' });
    await phone.tap('quests.health.deniedMessage');
  },

  async emptyMap(phone, town) {
    await openQuests(phone, town, {}, { spots: [] });
    await phone.navigate('SpotMap');
  },
};
