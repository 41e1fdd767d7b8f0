import type { ReactElement } from 'react';

import { RootStack } from '@/navigation/RootStack';

import AdvertScreen from './advert/AdvertScreen';
import QuestsScreen from './QuestsScreen';
import SpotMapScreen from './townWalk/SpotMapScreen';

export const questRoutes: ReactElement = (
  <>
    <RootStack.Screen name="Quests" component={QuestsScreen} />
    <RootStack.Screen name="SpotMap" component={SpotMapScreen} />
    <RootStack.Screen
      name="Advert"
      component={AdvertScreen}
      options={{ animation: 'slide_from_bottom', gestureEnabled: false }}
    />
  </>
);
