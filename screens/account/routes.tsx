import type { ReactElement } from 'react';

import { RootStack } from '@/navigation/RootStack';

import ChangePasswordScreen from './ChangePasswordScreen';
import DeleteAccountScreen from './DeleteAccountScreen';
import ProfileScreen from './ProfileScreen';
import SecurityScreen from './SecurityScreen';
import SmsVerificationScreen from './SmsVerificationScreen';

export const accountRoutes: ReactElement = (
  <>
    <RootStack.Screen name="Profile" component={ProfileScreen} />
    <RootStack.Screen name="ChangePassword" component={ChangePasswordScreen} />
    <RootStack.Screen name="Security" component={SecurityScreen} />
    <RootStack.Screen name="SmsVerification" component={SmsVerificationScreen} />
    <RootStack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
  </>
);
