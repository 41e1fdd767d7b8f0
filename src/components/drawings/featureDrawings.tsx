import { Circle, G, Path, Rect } from 'react-native-svg';

import { palette, type Drawing } from './palette';

export const featureDrawings = {
  key: {
    tint: 'amber',
    shapes: (
      <>
        <G transform="rotate(-40 32 32)">
          <Path d="M27 28h31v15h-7v-7h-4v6h-7v-6H27z" fill={palette.amber} />
          <Circle cx="17" cy="32" r="13" fill={palette.amber} />
          <Circle cx="16" cy="32" r="4.5" fill={palette.white} />
        </G>
      </>
    ),
  },
  quest: {
    tint: 'mint',
    shapes: (
      <>
        <Path d="M6 24l17-6 18 6 17-6v33l-17 6-18-6-17 6z" fill={palette.mint} />
        <Path d="M23 18l18 6v33l-18-6z" fill={palette.white} />
        <Path d="M32 41S21 29 21 19a11 11 0 0 1 22 0c0 10-11 22-11 22z" fill={palette.coral} />
        <Circle cx="32" cy="19" r="3.5" fill={palette.white} />
      </>
    ),
  },
  treasureBox: {
    tint: 'amber',
    shapes: (
      <>
        <Path d="M8 30v-4c0-9 6-14 14-14h20c8 0 14 5 14 14v4z" fill={palette.coral} />
        <Path d="M8 30h48v20a4 4 0 0 1-4 4H12a4 4 0 0 1-4-4z" fill={palette.wood} />
        <Path d="M16 13.5V54h6V12zM48 13.5V54h-6V12z" fill={palette.amber} />
        <Path d="M8 30h48" />
        <Rect x="26" y="25" width="12" height="14" rx="3" fill={palette.amber} />
        <Path d="M32 30.5v3.5" />
      </>
    ),
  },
  survey: {
    tint: 'sky',
    shapes: (
      <>
        <Rect x="12" y="11" width="40" height="47" rx="5" fill={palette.sky} />
        <Rect x="23" y="6" width="18" height="10" rx="3" fill={palette.amber} />
        <Path d="M20 29l3 3 5-6M20 44l3 3 5-6M35 30h9M35 45h9" />
      </>
    ),
  },
  shop: {
    tint: 'coral',
    shapes: (
      <>
        <Path d="M11 28h42v27H11z" fill={palette.white} />
        <Path d="M36 38h11v17H36z" fill={palette.amber} />
        <Path d="M17 38h13v10H17z" fill={palette.sky} />
        <Path d="M12 10h10l-3 14a6.5 6.5 0 0 1-13 0z" fill={palette.coral} />
        <Path d="M22 10h10v14a6.5 6.5 0 0 1-13 0z" fill={palette.white} />
        <Path d="M32 10h10l3 14a6.5 6.5 0 0 1-13 0z" fill={palette.coral} />
        <Path d="M42 10h10l6 14a6.5 6.5 0 0 1-13 0z" fill={palette.white} />
        <Path d="M6 55h52" />
      </>
    ),
  },
  gift: {
    tint: 'lilac',
    shapes: (
      <>
        <Path d="M12 31h40v21a4 4 0 0 1-4 4H16a4 4 0 0 1-4-4z" fill={palette.sky} />
        <Rect x="8" y="21" width="48" height="11" rx="3" fill={palette.sky} />
        <Path d="M27 21h10v35H27z" fill={palette.coral} />
        <Path
          d="M32 21C28 6 15 7 17 15c1 5 9 6 15 6zM32 21c4-15 17-14 15-6-1 5-9 6-15 6z"
          fill={palette.coral}
        />
      </>
    ),
  },
  shoe: {
    tint: 'sky',
    shapes: (
      <>
        <Path d="M7 43V19c6 5 13 4 17-3 5 10 11 15 22 17 8 1 12 5 12 10z" fill={palette.sky} />
        <Rect x="6" y="43" width="53" height="8" rx="4" fill={palette.white} />
        <Path d="M29 24l-4 4M36 30l-4 4" />
      </>
    ),
  },
  video: {
    tint: 'coral',
    shapes: (
      <>
        <Rect x="6" y="15" width="52" height="36" rx="7" fill={palette.coral} />
        <Path d="M27 25l13 8-13 8z" fill={palette.white} />
        <Path d="M22 57h20M24 7l8 8 8-8" />
      </>
    ),
  },
  coin: {
    tint: 'amber',
    shapes: (
      <>
        <Circle cx="32" cy="32" r="25" fill={palette.amber} />
        <Circle cx="32" cy="32" r="17" fill={palette.white} />
        <Path d="M27 41V23h7a6 6 0 0 1 0 12h-7" />
      </>
    ),
  },
  heart: {
    tint: 'coral',
    shapes: (
      <>
        <Path
          d="M32 55S7 41 7 24a13 13 0 0 1 25-5 13 13 0 0 1 25 5c0 17-25 31-25 31z"
          fill={palette.coral}
        />
        <Path d="M15 24a6 6 0 0 1 5-6" stroke={palette.white} />
      </>
    ),
  },
  receipt: {
    tint: 'sky',
    shapes: (
      <>
        <Path d="M13 7h38v50l-6.3-5-6.4 5-6.3-5-6.3 5-6.4-5-6.3 5z" fill={palette.white} />
        <Path d="M13 7h38v10H13z" fill={palette.mint} />
        <Path d="M21 26h22M21 34h12M21 42h6" />
        <Circle cx="41" cy="40" r="4.5" fill={palette.amber} />
      </>
    ),
  },
} satisfies Record<string, Drawing>;
