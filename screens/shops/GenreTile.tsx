import type { ReactElement } from 'react';

import Icon, { type IconName } from '@/components/Icon';
import Tile, { type TileProps } from '@/components/Tile';
import type { Tint } from '@/theme';
import type { Genre } from '@contract/shops';

type GenreTileProps = Pick<TileProps, 'size' | 'style'> & { genre: Genre };

const APPEARANCES: Record<Genre, { icon: IconName; tint: Tint }> = {
  restaurant: { icon: 'restaurant', tint: 'amber' },
  grocery: { icon: 'basket', tint: 'coral' },
  retail: { icon: 'bag-handle', tint: 'sky' },
  beauty: { icon: 'cut', tint: 'lilac' },
  health: { icon: 'medkit', tint: 'mint' },
  service: { icon: 'construct', tint: 'sky' },
  lodging: { icon: 'bed', tint: 'lilac' },
  leisure: { icon: 'bicycle', tint: 'mint' },
  other: { icon: 'storefront', tint: 'coral' },
};

export default function GenreTile({ genre, size = 56, style }: GenreTileProps): ReactElement {
  const { icon, tint } = APPEARANCES[genre];
  return (
    <Tile tint={tint} size={size} style={style}>
      <Icon name={icon} size={size / 2} color="navy" />
    </Tile>
  );
}
