import type { ReactElement } from 'react';

import { RootStack } from '@/navigation/RootStack';

import ContactScreen from './ContactScreen';
import HelpScreen from './HelpScreen';
import LanguageScreen from './LanguageScreen';
import ThemeScreen from './ThemeScreen';

export const menuRoutes: ReactElement = (
  <>
    <RootStack.Screen name="Language" component={LanguageScreen} />
    <RootStack.Screen name="Theme" component={ThemeScreen} />
    <RootStack.Screen name="Help" component={HelpScreen} />
    <RootStack.Screen name="Contact" component={ContactScreen} />
  </>
);
