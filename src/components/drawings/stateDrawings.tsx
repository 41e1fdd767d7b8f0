import { Circle, Ellipse, Path, Rect } from 'react-native-svg';

import { palette, type Drawing } from './palette';

export const stateDrawings = {
  offline: {
    tint: 'sky',
    shapes: (
      <>
        <Path d="M18 46a12 12 0 0 1-1-24 16 16 0 0 1 30-2 13 13 0 0 1 0 26z" fill={palette.white} />
        <Circle cx="47" cy="46" r="12" fill={palette.coral} />
        <Path d="M43 42l8 8M51 42l-8 8" stroke={palette.white} />
        <Path d="M21 29v2M31 29v2M23 38c2-2 4-2 6 0" />
      </>
    ),
  },
  error: {
    tint: 'amber',
    shapes: (
      <>
        <Path d="M27 8h10l12 42H15z" fill={palette.coral} />
        <Path d="M23 22h18l3.5 13h-25z" fill={palette.white} />
        <Rect x="8" y="49" width="48" height="8" rx="3" fill={palette.amber} />
      </>
    ),
  },
  empty: {
    tint: 'mint',
    shapes: (
      <>
        <Path d="M8 38l9-16h30l9 16z" fill={palette.white} />
        <Path d="M8 38h14l3 6h14l3-6h14v14a4 4 0 0 1-4 4H12a4 4 0 0 1-4-4z" fill={palette.sky} />
        <Path d="M32 7v7M19 10l3 5M45 10l-3 5" />
      </>
    ),
  },
  search: {
    tint: 'sky',
    shapes: (
      <>
        <Path d="M38 44l6-6 12 12a4.2 4.2 0 0 1-6 6z" fill={palette.coral} />
        <Circle cx="27" cy="27" r="20" fill={palette.amber} />
        <Circle cx="27" cy="27" r="13" fill={palette.white} />
        <Path d="M20 27a7 7 0 0 1 7-7" stroke={palette.sky} />
      </>
    ),
  },
  bell: {
    tint: 'amber',
    shapes: (
      <>
        <Circle cx="32" cy="51" r="6" fill={palette.coral} />
        <Path d="M32 6v5" />
        <Path d="M10 49c5-5 6-10 6-21a16 16 0 0 1 32 0c0 11 1 16 6 21z" fill={palette.amber} />
        <Path d="M23 28a9 9 0 0 1 5-8" stroke={palette.white} />
      </>
    ),
  },
  camera: {
    tint: 'sky',
    shapes: (
      <>
        <Path d="M21 19l4-8h14l4 8z" fill={palette.amber} />
        <Rect x="6" y="18" width="52" height="36" rx="7" fill={palette.coral} />
        <Circle cx="32" cy="36" r="12" fill={palette.white} />
        <Circle cx="32" cy="36" r="5" fill={palette.sky} />
        <Path d="M49 26h1" />
      </>
    ),
  },
  location: {
    tint: 'mint',
    shapes: (
      <>
        <Ellipse cx="32" cy="51" rx="21" ry="7" fill={palette.mint} />
        <Path d="M32 51S15 35 15 22a17 17 0 0 1 34 0c0 13-17 29-17 29z" fill={palette.coral} />
        <Circle cx="32" cy="22" r="6" fill={palette.white} />
      </>
    ),
  },
  lock: {
    tint: 'lilac',
    shapes: (
      <>
        <Path d="M17 28v-6a15 15 0 0 1 30 0v6h-7v-6a8 8 0 0 0-16 0v6z" fill={palette.white} />
        <Rect x="11" y="28" width="42" height="29" rx="6" fill={palette.amber} />
        <Circle cx="32" cy="40" r="3.5" fill={palette.navy} />
        <Path d="M32 42v7" />
      </>
    ),
  },
  phone: {
    tint: 'mint',
    shapes: (
      <>
        <Rect x="12" y="6" width="31" height="52" rx="6" fill={palette.sky} />
        <Path d="M24 51h7" />
        <Path
          d="M32 14h21a5 5 0 0 1 5 5v11a5 5 0 0 1-5 5H40l-7 6v-6h-1a5 5 0 0 1-5-5V19a5 5 0 0 1 5-5z"
          fill={palette.white}
        />
        <Path d="M35 24.5h.5M42 24.5h.5M49 24.5h.5" />
      </>
    ),
  },
  mail: {
    tint: 'sky',
    shapes: (
      <>
        <Rect x="6" y="14" width="52" height="38" rx="5" fill={palette.white} />
        <Path d="M8 50l17-17M56 50L39 33" />
        <Path d="M8 15l24 22 24-22z" fill={palette.amber} />
      </>
    ),
  },
} satisfies Record<string, Drawing>;
