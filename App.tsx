import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ServicesContext } from '@/contexts/ServicesContext';
import SessionProvider from '@/contexts/SessionProvider';
import { useAppResources } from '@/hooks/useAppResources';
import { useTheme } from '@/hooks/useTheme';
import LaunchTimeoutMessage from '@/navigation/LaunchTimeoutMessage';
import CrashScreen from '@screens/CrashScreen';
import RootNavigator from '@screens/RootNavigator';
import type { Services } from '@services/services';

type AppProps = { services: Services };

// The first screen hides the splash screen, so that nothing blank shows in between.
void preventAutoHideAsync();

export default function App({ services }: AppProps): ReactElement | null {
  const { colorScheme } = useTheme();
  const areResourcesLoaded = useAppResources();
  if (!areResourcesLoaded) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
        <ErrorBoundary FallbackComponent={CrashScreen}>
          <ServicesContext value={services}>
            <SessionProvider>
              <RootNavigator />
              <LaunchTimeoutMessage />
            </SessionProvider>
          </ServicesContext>
        </ErrorBoundary>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
