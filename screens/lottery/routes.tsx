import type { ReactElement } from 'react';

import { RootStack } from '@/navigation/RootStack';

import TreasureBoxScreen from './TreasureBoxScreen';

export const lotteryRoutes: ReactElement = (
  <RootStack.Screen name="TreasureBox" component={TreasureBoxScreen} />
);
