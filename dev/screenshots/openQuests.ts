import type { CallableResponse } from '@contract/callables';

import type { DemoTown } from '../demoTown/demoTown';
import { getDemoCoordinates } from '../demoTown/townSettings';
import type { DeviceState } from '../standIns/device';
import type { Phone } from './phone';

export const NEAR_CLOCK_TOWER = { ...getDemoCoordinates(30, 65), accuracyM: 12 };

export async function openQuests(
  phone: Phone,
  town: DemoTown,
  device: Partial<DeviceState> = {},
  changes: Partial<CallableResponse<'getQuests'>> = {},
): Promise<void> {
  phone.rewrite('getQuests', (quests) => ({ ...quests, ...changes }));
  await phone.launch({ member: town.regular, device: { position: NEAR_CLOCK_TOWER, ...device } });
  await phone.navigate('Quests');
}
