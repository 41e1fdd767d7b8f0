import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/hooks/useTheme';

import EmptyState, { type EmptyStateProps } from './EmptyState';
import TownArtwork from './TownArtwork';

/** A message that replaces the whole app. It can show before the first screen does. */
export default function FullScreenMessage(props: EmptyStateProps): ReactElement {
  const { colors, colorScheme } = useTheme();
  const insets = useSafeAreaInsets();
  useEffect(() => hideSplashScreen(), []);

  return (
    <ScrollView
      aria-modal
      testID="full-screen-message"
      bounces={false}
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }]}
      contentContainerStyle={[styles.content, { paddingTop: insets.top }]}
    >
      {/* The covered screen may have set a white status bar. */}
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      <EmptyState {...props} />
      <TownArtwork />
      <View style={{ height: insets.bottom, backgroundColor: colors.header }} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
