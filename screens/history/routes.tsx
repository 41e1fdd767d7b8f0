import type { ReactElement } from 'react';

import { RootStack } from '@/navigation/RootStack';

import HistoryScreen from './HistoryScreen';
import ReceiptScreen from './ReceiptScreen';

export const historyRoutes: ReactElement = (
  <>
    <RootStack.Screen name="History" component={HistoryScreen} />
    <RootStack.Screen name="Receipt" component={ReceiptScreen} />
  </>
);
