import { create, type BitMatrix } from 'qrcode';
import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

import { useTheme } from '@/hooks/useTheme';

// Scanners need four blank modules on each side of the code.
const QUIET_ZONE_MODULES = 4;

type QrCodeProps = {
  value: string;
  /** The width and height, including the quiet zone. */
  size: number;
};

/** One unit square for each dark module. */
function createPathData(modules: BitMatrix): string {
  let pathData = '';
  for (let row = 0; row < modules.size; row += 1) {
    for (let column = 0; column < modules.size; column += 1) {
      if (modules.get(row, column)) pathData += `M${column} ${row}h1v1h-1z`;
    }
  }
  return pathData;
}

/** Black on white in both schemes, because many scanners cannot read an inverted code. */
export default function QrCode({ value, size }: QrCodeProps): ReactElement {
  const { colors } = useTheme();
  const { modules } = create(value);
  const origin = -QUIET_ZONE_MODULES;
  const span = modules.size + QUIET_ZONE_MODULES * 2;

  return (
    <Svg width={size} height={size} viewBox={`${origin} ${origin} ${span} ${span}`}>
      <Rect x={origin} y={origin} width={span} height={span} fill={colors.white} />
      <Path d={createPathData(modules)} fill={colors.black} />
    </Svg>
  );
}
