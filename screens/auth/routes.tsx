import type { ReactElement } from 'react';

import { RootStack } from '@/navigation/RootStack';

import ForgotPasswordScreen from './ForgotPasswordScreen';
import SignInCodeScreen from './SignInCodeScreen';
import SignInScreen from './SignInScreen';
import SignUpScreen from './SignUpScreen';

export const authRoutes: ReactElement = (
  <>
    <RootStack.Screen name="SignIn" component={SignInScreen} />
    <RootStack.Screen name="SignUp" component={SignUpScreen} />
    <RootStack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
    <RootStack.Screen name="SignInCode" component={SignInCodeScreen} />
  </>
);
