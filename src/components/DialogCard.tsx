import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useTheme } from '@/hooks/useTheme';
import { radii, spacing } from '@/theme';

import AppText from './AppText';
import type { ArtworkName } from './Artwork';
import ArtworkTile from './ArtworkTile';

export type DialogCardProps = {
  title: string;
  message?: string;
  artwork?: ArtworkName;
  children?: ReactNode;
  /** Buttons, which stay in view while the content scrolls. */
  actions?: ReactNode;
  /** Called by Android back and a tap outside. Without it, only the actions close the dialog. */
  onDismiss?: () => void;
};

export default function DialogCard({
  title,
  message,
  artwork,
  children,
  actions,
  onDismiss,
}: DialogCardProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isLargeText = useIsLargeText();
  const margins = { marginTop: insets.top + spacing.lg, marginBottom: insets.bottom + spacing.lg };

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.scrim, { backgroundColor: colors.scrim }]}
    >
      <Pressable aria-hidden tabIndex={-1} onPress={onDismiss} style={StyleSheet.absoluteFill} />
      <View
        role="dialog"
        testID="dialog"
        onAccessibilityEscape={onDismiss}
        style={[styles.card, margins, { backgroundColor: colors.card, borderColor: colors.raised }]}
      >
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {artwork && !isLargeText && (
            <ArtworkTile name={artwork} size={72} style={styles.artwork} />
          )}
          <AppText role="heading" variant="title" align="center" maxFontSizeMultiplier={1.5}>
            {title}
          </AppText>
          {message !== undefined && (
            <AppText align="center" maxFontSizeMultiplier={1.5}>
              {message}
            </AppText>
          )}
          {children}
        </ScrollView>
        {actions ? <View style={styles.actions}>{actions}</View> : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: spacing.lg },
  card: { flexShrink: 1, width: '100%', maxWidth: 400, borderWidth: 1, borderRadius: radii.card },
  content: { gap: spacing.md, padding: 20, paddingBottom: spacing.md },
  artwork: { alignSelf: 'center' },
  actions: {
    gap: spacing.xs,
    paddingHorizontal: 20,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
  },
});
