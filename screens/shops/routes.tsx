import type { ReactElement } from 'react';

import { RootStack } from '@/navigation/RootStack';

import ShopDetailScreen from './ShopDetailScreen';

export const shopRoutes: ReactElement = (
  <RootStack.Screen name="ShopDetail" component={ShopDetailScreen} />
);
