import type { ReactElement } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';

import RowContent, { type RowContentProps } from './RowContent';
import SpringPressable from './SpringPressable';

type SwitchRowProps = Pick<RowContentProps, 'title' | 'subtitle' | 'icon'> & {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
};

/** The whole row is the switch, which makes a larger target than the native control alone. */
export default function SwitchRow({ isOn, onChange, ...content }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  const indicator = (
    <View aria-hidden style={styles.indicator}>
      <Switch
        value={isOn}
        trackColor={{ false: colors.fieldBorder, true: colors.primary }}
        thumbColor={colors.white}
      />
    </View>
  );

  return (
    <SpringPressable
      isWide
      role="switch"
      aria-label={content.title}
      aria-checked={isOn}
      accessibilityHint={content.subtitle}
      onPress={() => onChange(!isOn)}
    >
      <RowContent {...content} accessory={indicator} />
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
});
