import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { typography, type ColorName, type TextVariant } from '@/theme';

type AppTextProps = TextProps & {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
  /** Gives every digit the same width, for amounts and clocks. */
  isTabular?: boolean;
};

export const MAX_FONT_SCALE = 2;

export default function AppText({
  variant = 'body',
  color = 'text',
  align,
  isTabular = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  const { lineHeight, ...font } = typography[variant];

  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      // Both keep a paragraph from ending in a line of one word or character.
      lineBreakStrategyIOS="push-out"
      textBreakStrategy={align === 'center' ? 'balanced' : 'highQuality'}
      style={[
        font,
        // iOS fits the height too but never scales a set line height, so a frame that is rounded
        // down by a pixel would shrink the text to 4 points.
        !textProps.adjustsFontSizeToFit && { lineHeight },
        { color: colors[color], textAlign: align },
        isTabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});
