import type { ReactElement } from 'react';
import { Text, useWindowDimensions, type TextStyle } from 'react-native';

import { useCountingNumber } from '@/hooks/useCountingNumber';
import type { ColorName } from '@/theme';
import { formatNumber, formatPoints } from '@/utils/formatNumber';

import AppText from './AppText';

const FONT_SIZES = { medium: 34, large: 50, huge: 72 };

// "100,000 P" is about 4.8 times as wide as its font size, and stands inside a card's margins.
const WIDEST_AMOUNT_EM = 4.8;
const HORIZONTAL_MARGINS = 64;

type PointsAmountProps = {
  points: number;
  size?: keyof typeof FONT_SIZES;
  color?: ColorName;
  align?: TextStyle['textAlign'];
  /** Counts from the previous value when `points` changes. */
  isCounting?: boolean;
};

/** Stays on one line. Screen readers get the final amount while it counts. */
export default function PointsAmount({
  points,
  size = 'large',
  color,
  align,
  isCounting = false,
}: PointsAmountProps): ReactElement {
  const displayedPoints = useCountingNumber(points, isCounting);
  const { width } = useWindowDimensions();
  const maxFontSize = (width - HORIZONTAL_MARGINS) / WIDEST_AMOUNT_EM;
  const fontSize = Math.min(FONT_SIZES[size], maxFontSize);

  return (
    <AppText
      aria-label={formatPoints(points)}
      variant="display"
      color={color}
      align={align}
      isTabular
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={maxFontSize / fontSize}
      style={{ fontSize }}
    >
      {formatNumber(displayedPoints)}
      <Text style={{ fontSize: Math.max(fontSize * 0.42, 16) }}> P</Text>
    </AppText>
  );
}
