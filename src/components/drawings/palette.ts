import type { ReactElement } from 'react';

import type { Tint } from '@/theme';

/** `shapes` fill a 64 by 64 view box, and `tint` is the ground that suits them. */
export type Drawing = { tint: Tint; shapes: ReactElement };

export const palette = {
  navy: '#1F2A56',
  white: '#FFFFFF',
  amber: '#FFC247',
  coral: '#FF7A66',
  sky: '#7FD1F5',
  mint: '#8FD9C4',
  wood: '#C9743B',
  pink: '#FFC9D2',
  indigo: '#6C7BC4',
  leaf: '#5CC08F',
};

export const outline = {
  fill: 'none',
  stroke: palette.navy,
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
} as const;
