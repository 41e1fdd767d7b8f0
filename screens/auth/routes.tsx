import type { ReactElement } from 'react';

import { RootStack } from '@/navigation/RootStack';
import { signInCodeRoute } from '@screens/account/signInCodeRoute';

import ForgotPasswordScreen from './ForgotPasswordScreen';
import SignInScreen from './SignInScreen';
import SignUpScreen from './SignUpScreen';

export const authRoutes: ReactElement = (
  <>
    <RootStack.Screen name="SignIn" component={SignInScreen} />
    <RootStack.Screen name="SignUp" component={SignUpScreen} />
    <RootStack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
    {signInCodeRoute}
  </>
);
