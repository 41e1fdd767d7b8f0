import { useId, type ReactElement } from 'react';
import Svg, { Defs, G, Path, Pattern, Rect } from 'react-native-svg';

import { toMeters, type Viewport } from './viewport';

type Props = { viewport: Viewport; colorScheme: 'light' | 'dark' };

const PALETTES = {
  light: {
    street: '#FFFFFF',
    block: '#EBE8E1',
    park: '#C8E6C0',
    water: '#A9D6F0',
    road: '#FBE3A1',
  },
  dark: { street: '#3A424D', block: '#262C34', park: '#22402F', water: '#17354D', road: '#5E5A48' },
};

const TILE_SIZE_M = 3600;
const BLOCK_SIZE_M = 150;
const STREET_WIDTH_M = 14;
const BLOCKS_PER_SIDE = TILE_SIZE_M / BLOCK_SIZE_M;

// Each line leaves the tile where it enters on the opposite side, so that tiles join.
const RIVER_PATH = 'M0 2500C500 2300 800 1900 1400 2050S2200 2900 2800 2800S3100 2700 3600 2500';
const ROAD_PATH =
  'M0 750H3600M0 3150H3600M1050 0V3600M2700 0V3600M1800 0C1800 900 2150 1200 2100 1800S1800 2700 1800 3600';
const RAILWAY_PATH = 'M0 1500C900 1500 1200 1150 1900 1200S2900 1500 3600 1500';

// Some blocks extend over the next street, which breaks up the grid.
const blocks = Array.from({ length: BLOCKS_PER_SIDE ** 2 }, (_, index) => {
  const noise = Math.abs(Math.sin(index * 12.9898) * 43758.5453) % 1;
  const x = (index % BLOCKS_PER_SIDE) * BLOCK_SIZE_M + STREET_WIDTH_M / 2;
  const y = Math.floor(index / BLOCKS_PER_SIDE) * BLOCK_SIZE_M + STREET_WIDTH_M / 2;
  const width = BLOCK_SIZE_M + (noise < 0.3 ? 1 : -STREET_WIDTH_M);
  const height = BLOCK_SIZE_M + (noise > 0.75 ? 1 : -STREET_WIDTH_M);
  return { path: `M${x} ${y}h${width}v${height}h${-width}z`, isPark: Math.abs(noise - 0.5) < 0.04 };
});
const BLOCK_PATH = blocks.map((block) => block.path).join('');
const PARK_PATH = blocks.map((block) => (block.isPark ? block.path : '')).join('');

/** A fictional town that repeats without end, so that any coordinates have streets around them. */
export default function MapBackground({ viewport, colorScheme }: Props): ReactElement {
  const patternId = useId();
  const palette = PALETTES[colorScheme];
  const center = toMeters(viewport.center);
  const width = viewport.width * viewport.metersPerPixel;
  const height = viewport.height * viewport.metersPerPixel;
  const x = (center.x - width / 2) % TILE_SIZE_M;
  const y = (center.y - height / 2) % TILE_SIZE_M;

  return (
    <Svg width="100%" height="100%" viewBox={`${x} ${y} ${width} ${height}`}>
      <Defs>
        <Pattern
          id={patternId}
          width={TILE_SIZE_M}
          height={TILE_SIZE_M}
          patternUnits="userSpaceOnUse"
        >
          <Rect width={TILE_SIZE_M} height={TILE_SIZE_M} fill={palette.street} />
          <Path d={BLOCK_PATH} fill={palette.block} />
          <Path d={PARK_PATH} fill={palette.park} />
          <G fill="none" strokeLinecap="square">
            <Path d={RIVER_PATH} stroke={palette.park} strokeWidth={170} />
            <Path d={RIVER_PATH} stroke={palette.water} strokeWidth={100} />
            <Path d={ROAD_PATH} stroke={palette.road} strokeWidth={32} />
            <Path d={RAILWAY_PATH} stroke="#9AA3AE" strokeWidth={10} strokeDasharray="40 40" />
          </G>
        </Pattern>
      </Defs>
      <Rect x={x} y={y} width={width} height={height} fill={`url(#${patternId})`} />
    </Svg>
  );
}
