import { Circle, G, Path, Rect } from 'react-native-svg';

import { palette } from '@/components/drawings/palette';

/** Centred on the hinge at y=30, so that scaling a lid vertically turns it on the hinge. */
export const DRAWING_VIEW_BOX = '0 -2 64 64';

const COIN_CENTERS = [
  [26, 21],
  [37, 20],
  [19, 26],
  [45, 25],
  [31.5, 25],
  [14.5, 30],
  [25, 30],
  [38.5, 29],
  [49.5, 30],
];

export const boxDrawings = {
  base: (
    <>
      <Path d="M8 30h48v20a4 4 0 0 1-4 4H12a4 4 0 0 1-4-4z" fill={palette.wood} />
      <Path d="M16 30h6v24h-6zM42 30h6v24h-6z" fill={palette.amber} />
      <Path d="M27 30h10v4a3 3 0 0 1-3 3h-4a3 3 0 0 1-3-3z" fill={palette.amber} />
    </>
  ),
  closedLid: (
    <>
      <Path d="M8 30v-4c0-9 6-14 14-14h20c8 0 14 5 14 14v4z" fill={palette.coral} />
      <Path d="M16 13.2V30h6V12zM48 13.2V30h-6V12z" fill={palette.amber} />
      <Rect x="26" y="24.5" width="12" height="14.5" rx="3" fill={palette.amber} />
      <Path d="M32 30v3.5" />
    </>
  ),
  openLid: (
    <>
      <Rect x="27.5" y="1" width="9" height="8" rx="2.5" fill={palette.amber} />
      <Path d="M10 30L6 12c-.8-4 1.5-6 5-6h42c3.5 0 5.8 2 5 6l-4 18z" fill={palette.coral} />
      <Path d="M15 30l-3.2-16c-.3-2 .7-3 2.2-3h36c1.5 0 2.5 1 2.2 3L49 30z" fill={palette.navy} />
    </>
  ),
  coins: (
    <G strokeWidth={1.3}>
      {COIN_CENTERS.map(([x, y]) => (
        <G key={`${x},${y}`}>
          <Circle cx={x} cy={y} r="5.6" fill={palette.amber} />
          <Circle cx={x} cy={y} r="3" stroke={palette.white} strokeWidth={0.9} />
        </G>
      ))}
    </G>
  ),
};
