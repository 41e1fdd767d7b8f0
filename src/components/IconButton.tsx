import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorName } from '@/theme';

import Icon, { type IconName } from './Icon';
import SpringPressable from './SpringPressable';

type IconButtonProps = {
  icon: IconName;
  accessibilityLabel: string;
  color?: ColorName;
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
};

export default function IconButton({
  icon,
  accessibilityLabel,
  color,
  style,
  onPress,
}: IconButtonProps): ReactElement {
  return (
    <SpringPressable
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={[styles.button, style]}
    >
      <Icon name={icon} size={24} color={color} />
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
