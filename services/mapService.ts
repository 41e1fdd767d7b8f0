import type { ComponentType, ReactElement } from 'react';

import type { Coordinates } from '@contract/primitives';

/** A centre and the span around it, in degrees. */
export type MapRegion = Coordinates & { latDelta: number; lngDelta: number };

export type MapMarker = Coordinates & {
  /** The map draws a marker once per id, so the id must change when `icon` changes. */
  id: string;
  accessibilityLabel: string;
  /** Centred on the coordinates. */
  icon: ReactElement;
  onPress?: () => void;
};

export type MapCircle = Coordinates & {
  id: string;
  radiusM: number;
  fillColor: string;
  strokeColor: string;
};

export type MapViewProps = {
  /** The map moves here whenever these values change. The member can pan and zoom away. */
  targetRegion: MapRegion;
  /** A new value moves the map back to `targetRegion`, even if that is unchanged. */
  moveId?: number;
  markers: MapMarker[];
  circles?: MapCircle[];
  colorScheme: 'light' | 'dark';
  /** False for a fixed map inside a scrolling screen. */
  isInteractive: boolean;
  /** Called with the visible region after each movement. */
  onRegionChange?: (region: MapRegion) => void;
};

export type MapService = {
  /** Fills its parent. */
  MapView: ComponentType<MapViewProps>;
};
