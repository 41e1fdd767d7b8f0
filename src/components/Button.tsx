import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { radii, sizes, spacing, type ColorName } from '@/theme';

import AppText from './AppText';
import Icon, { type IconName } from './Icon';
import SpringPressable from './SpringPressable';

type ButtonColors = { label: ColorName; fill?: ColorName; border?: ColorName };

const VARIANTS = {
  primary: { label: 'onPrimary', fill: 'primary' },
  outline: { label: 'primary', border: 'primary' },
  text: { label: 'primary' },
  danger: { label: 'onDanger', fill: 'danger' },
  dangerOutline: { label: 'danger', border: 'danger' },
  // The last three are for use on a gradient.
  amber: { label: 'navy', fill: 'amber' },
  white: { label: 'teal', fill: 'white' },
  glass: { label: 'white', fill: 'glass' },
} satisfies Record<string, ButtonColors>;

function getDisabledColors(variant: ButtonVariant): ButtonColors {
  return { label: 'textSecondary', fill: variant === 'text' ? undefined : 'divider' };
}

export type ButtonVariant = keyof typeof VARIANTS;

type ButtonProps = {
  label: string;
  /** Replaces `label` for screen readers, where several buttons share one label. */
  accessibilityLabel?: string;
  variant?: ButtonVariant;
  size?: 'large' | 'small';
  /** An Ionicons name, or an element such as `Artwork`. */
  icon?: IconName | ReactElement;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
};

export default function Button({
  label,
  accessibilityLabel = label,
  variant = 'primary',
  size = 'large',
  icon,
  isDisabled = false,
  isBusy = false,
  style,
  onPress,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const palette: ButtonColors = isDisabled ? getDisabledColors(variant) : VARIANTS[variant];
  const iconElement = typeof icon === 'string' ? <Icon name={icon} color={palette.label} /> : icon;

  return (
    <SpringPressable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[size],
        palette.fill && { backgroundColor: colors[palette.fill] },
        palette.border && { borderWidth: 2, borderColor: colors[palette.border] },
        style,
      ]}
    >
      {isBusy ? <ActivityIndicator aria-hidden color={colors[palette.label]} /> : iconElement}
      <AppText
        variant={size === 'large' && variant !== 'text' ? 'heading' : 'bodyBold'}
        color={palette.label}
        align="center"
        maxFontSizeMultiplier={1.5}
        style={styles.label}
      >
        {label}
      </AppText>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.xs,
  },
  large: { minHeight: sizes.button, borderRadius: radii.button },
  small: { borderRadius: radii.field },
  label: { flexShrink: 1, minWidth: 0 },
});
