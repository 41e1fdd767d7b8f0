import type { ReactElement } from 'react';

import { RootStack } from '@/navigation/RootStack';

import SignInCodeScreen from './SignInCodeScreen';

export const signInCodeRoute: ReactElement = (
  <RootStack.Screen name="SignInCode" component={SignInCodeScreen} />
);
