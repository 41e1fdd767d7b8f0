import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/hooks/useTheme';
import { spacing } from '@/theme';

const MAX_WINDOW_SIZE = 264;

// Both paths are drawn in a square of 100 units, which is the window.
const WINDOW_PATH = 'M8 0h84a8 8 0 0 1 8 8v84a8 8 0 0 1-8 8H8a8 8 0 0 1-8-8V8a8 8 0 0 1 8-8z';
const CORNERS_PATH =
  'M0 18V8a8 8 0 0 1 8-8h10M82 0h10a8 8 0 0 1 8 8v10M100 82v10a8 8 0 0 1-8 8H82M18 100H8a8 8 0 0 1-8-8V82';

/** Fills the free space with a scrim that has a square window in its centre. */
export default function Viewfinder(): ReactElement {
  const { colors } = useTheme();
  const [area, setArea] = useState({ width: 0, height: 0 });

  const windowSize = Math.min(MAX_WINDOW_SIZE, Math.min(area.width, area.height) - spacing.xxl);
  const width = (area.width / windowSize) * 100;
  const height = (area.height / windowSize) * 100;
  const left = 50 - width / 2;
  const top = 50 - height / 2;

  return (
    <View aria-hidden style={styles.area} onLayout={(event) => setArea(event.nativeEvent.layout)}>
      {windowSize > 0 && (
        <Svg viewBox={`${left} ${top} ${width} ${height}`} style={StyleSheet.absoluteFill}>
          <Path
            d={`M${left} ${top}h${width}v${height}h${-width}z${WINDOW_PATH}`}
            fill={colors.scrim}
            fillRule="evenodd"
          />
          <Path
            d={CORNERS_PATH}
            fill="none"
            stroke={colors.amber}
            strokeWidth={2.2}
            strokeLinecap="round"
          />
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1 },
});
