import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';

import AppText from '@/components/AppText';
import SpringPressable from '@/components/SpringPressable';
import { sizes, spacing } from '@/theme';

type TabButtonProps = {
  label: string;
  /** Read by screen readers after the label. */
  status?: string;
  isSelected: boolean;
  /** Rises above the bar, and is always emphasised. */
  isRaised?: boolean;
  /** The icon. */
  children: ReactNode;
  onPress: () => void;
};

export default function TabButton({
  label,
  status,
  isSelected,
  isRaised = false,
  children,
  onPress,
}: TabButtonProps): ReactElement {
  const isEmphasized = isSelected || isRaised;

  return (
    <SpringPressable
      // VoiceOver has no trait for the `tab` role.
      role={Platform.select({ ios: 'button', default: 'tab' } as const)}
      testID="tab"
      aria-label={label}
      aria-valuetext={status}
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      style={[styles.tab, isRaised ? styles.raised : styles.flat]}
    >
      {children}
      <AppText
        variant={isEmphasized ? 'captionBold' : 'caption'}
        color={isEmphasized ? 'primary' : 'textSecondary'}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.15}
      >
        {label}
      </AppText>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  tab: { flex: 1, alignItems: 'center', gap: 3 },
  flat: { paddingTop: spacing.sm },
  raised: { marginTop: -sizes.tabBarOverhang },
});
