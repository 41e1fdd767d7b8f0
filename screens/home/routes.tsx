import type { ReactElement } from 'react';

import { RootStack } from '@/navigation/RootStack';

import MemberCardScreen from './MemberCardScreen';

export const homeRoutes: ReactElement = (
  <RootStack.Screen name="MemberCard" component={MemberCardScreen} />
);
