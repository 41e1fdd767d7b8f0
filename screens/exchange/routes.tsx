import type { ReactElement } from 'react';

import { RootStack } from '@/navigation/RootStack';

import ExchangeCompleteScreen from './ExchangeCompleteScreen';
import ExchangeItemScreen from './ExchangeItemScreen';
import ExchangeScreen from './ExchangeScreen';
import OrderDetailScreen from './OrderDetailScreen';
import OrdersScreen from './OrdersScreen';

export const exchangeRoutes: ReactElement = (
  <>
    <RootStack.Screen name="Exchange" component={ExchangeScreen} />
    <RootStack.Screen name="ExchangeItem" component={ExchangeItemScreen} />
    <RootStack.Screen
      name="ExchangeComplete"
      component={ExchangeCompleteScreen}
      options={{ animation: 'fade' }}
    />
    <RootStack.Screen name="Orders" component={OrdersScreen} />
    <RootStack.Screen name="OrderDetail" component={OrderDetailScreen} />
  </>
);
