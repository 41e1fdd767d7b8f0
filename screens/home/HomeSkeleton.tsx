import type { ReactElement } from 'react';

import Skeleton from '@/components/Skeleton';
import { radii } from '@/theme';

const CARD_HEIGHTS = [170, 106, 60, 172];

export default function HomeSkeleton(): ReactElement {
  return (
    <>
      {CARD_HEIGHTS.map((height) => (
        <Skeleton key={height} height={height} borderRadius={radii.card} />
      ))}
    </>
  );
}
