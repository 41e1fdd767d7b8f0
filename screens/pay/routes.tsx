import type { ReactElement } from 'react';

import { RootStack } from '@/navigation/RootStack';

import PaymentAmountScreen from './PaymentAmountScreen';
import PaymentCompleteScreen from './PaymentCompleteScreen';
import ShopCodeEntryScreen from './ShopCodeEntryScreen';

export const payRoutes: ReactElement = (
  <>
    <RootStack.Screen name="ShopCodeEntry" component={ShopCodeEntryScreen} />
    <RootStack.Screen name="PaymentAmount" component={PaymentAmountScreen} />
    <RootStack.Screen
      name="PaymentComplete"
      component={PaymentCompleteScreen}
      // A stray swipe must not close it while the phone is held out to the staff.
      options={{ animation: 'fade', gestureEnabled: false }}
    />
  </>
);
