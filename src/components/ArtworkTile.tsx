import type { ReactElement } from 'react';

import Artwork, { type ArtworkName } from './Artwork';
import { drawings } from './drawings';
import Tile, { type TileProps } from './Tile';

type ArtworkTileProps = Pick<TileProps, 'size' | 'style'> & { name: ArtworkName };

/** Artwork on its own tint, which keeps the outline visible in the dark scheme. */
export default function ArtworkTile({ name, size = 56, style }: ArtworkTileProps): ReactElement {
  return (
    <Tile tint={drawings[name].tint} size={size} style={style}>
      <Artwork name={name} size={size * 0.68} />
    </Tile>
  );
}
