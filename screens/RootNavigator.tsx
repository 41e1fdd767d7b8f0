import { NavigationContainer } from '@react-navigation/native';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import type { ReactElement } from 'react';

import OverlayProvider from '@/components/OverlayProvider';
import { useSession } from '@/hooks/useSession';
import LinkListener from '@/navigation/LinkListener';
import { navigationRef } from '@/navigation/navigationRef';
import { RootStack } from '@/navigation/RootStack';
import { useNavigationTheme } from '@/navigation/useNavigationTheme';

import { accountRoutes } from './account/routes';
import { authRoutes } from './auth/routes';
import { exchangeRoutes } from './exchange/routes';
import { historyRoutes } from './history/routes';
import { homeRoutes } from './home/routes';
import { lotteryRoutes } from './lottery/routes';
import { menuRoutes } from './menu/routes';
import PushListener from './notices/PushListener';
import { noticeRoutes } from './notices/routes';
import { payRoutes } from './pay/routes';
import { questRoutes } from './quests/routes';
import { shopRoutes } from './shops/routes';
import PendingRequestDialog from './spending/PendingRequestDialog';
import { surveyRoutes } from './surveys/routes';
import TabNavigator from './tabs/TabNavigator';

const memberRoutes = (
  <>
    <RootStack.Screen name="Tabs" component={TabNavigator} />
    {homeRoutes}
    {historyRoutes}
    {payRoutes}
    {questRoutes}
    {lotteryRoutes}
    {shopRoutes}
    {noticeRoutes}
    {surveyRoutes}
    {exchangeRoutes}
    {menuRoutes}
    {accountRoutes}
  </>
);

export default function RootNavigator(): ReactElement {
  const { status } = useSession();
  const theme = useNavigationTheme();
  const isSignedIn = status === 'signedIn';

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      documentTitle={{ enabled: false }}
      onReady={hideSplashScreen}
    >
      <OverlayProvider>
        {status !== 'restoring' && (
          <RootStack.Navigator screenOptions={{ headerShown: false }}>
            {isSignedIn ? memberRoutes : authRoutes}
          </RootStack.Navigator>
        )}
        <LinkListener isSignedIn={isSignedIn} />
        {isSignedIn && <PendingRequestDialog />}
        {isSignedIn && <PushListener />}
      </OverlayProvider>
    </NavigationContainer>
  );
}
