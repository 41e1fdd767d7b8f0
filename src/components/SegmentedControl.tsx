import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { radii, shadows, spacing } from '@/theme';

import AppText from './AppText';
import SpringPressable from './SpringPressable';

type SegmentedControlProps<Value> = {
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

export default function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const { colors } = useTheme();
  const selectedStyle = { backgroundColor: colors.raised, boxShadow: shadows.card };

  return (
    <View role="radiogroup" style={[styles.track, { backgroundColor: colors.track }]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <SpringPressable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && selectedStyle]}
          >
            <AppText
              variant={isSelected ? 'bodyBold' : 'body'}
              color={isSelected ? 'primary' : 'text'}
              maxFontSizeMultiplier={1.5}
            >
              {option.label}
            </AppText>
          </SpringPressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radii.round },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.round,
  },
});
