import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { radii, shadows, spacing } from '@/theme';

import SpringPressable from './SpringPressable';

type CardProps = {
  children: ReactNode;
  /** For a pressable card. Without it, screen readers read the card's text. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  /** Makes the whole card one button. */
  onPress?: () => void;
};

export default function Card({
  children,
  accessibilityLabel,
  style,
  onPress,
}: CardProps): ReactElement {
  const { colors } = useTheme();
  const cardStyle = [styles.card, { backgroundColor: colors.card }, style];
  if (!onPress) return <View style={cardStyle}>{children}</View>;

  return (
    <SpringPressable
      isWide
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={cardStyle}
    >
      {children}
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, padding: spacing.card, boxShadow: shadows.card },
});
