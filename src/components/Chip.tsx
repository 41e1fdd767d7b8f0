import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { radii, spacing } from '@/theme';

import AppText, { MAX_FONT_SCALE } from './AppText';
import Icon, { type IconName } from './Icon';
import SpringPressable from './SpringPressable';

type ChipProps = {
  label: string;
  isSelected?: boolean;
  trailingIcon?: IconName;
  maxFontSizeMultiplier?: number;
  onPress: () => void;
};

export default function Chip({
  label,
  isSelected = false,
  trailingIcon,
  maxFontSizeMultiplier = MAX_FONT_SCALE,
  onPress,
}: ChipProps): ReactElement {
  const { colors } = useTheme();
  const labelColor = isSelected ? 'onPrimary' : 'primary';
  const backgroundColor = isSelected ? colors.primary : colors.card;

  return (
    <SpringPressable
      aria-label={label}
      aria-selected={isSelected}
      onPress={() => onPress()}
      style={styles.touchTarget}
    >
      <View style={[styles.chip, { backgroundColor, borderColor: colors.primary }]}>
        <AppText
          variant="bodyBold"
          color={labelColor}
          maxFontSizeMultiplier={maxFontSizeMultiplier}
        >
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size={16} color={labelColor} />}
      </View>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 40,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.chip,
    borderWidth: 1,
  },
});
