import { useEffect, useState, type ReactElement } from 'react';
import { Marker } from 'react-native-maps';

import type { MapMarker } from '../mapService';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

// Android draws a marker's children into a bitmap on every frame while it tracks them, which is
// slow with many markers. Tracking stops once the icon's font has had time to load.
const TRACKING_DURATION_MS = 500;

type Props = { marker: MapMarker };

export default function NativeMapMarker({ marker }: Props): ReactElement {
  const [isTracking, setIsTracking] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsTracking(false), TRACKING_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      coordinate={{ latitude: marker.lat, longitude: marker.lng }}
      anchor={CENTER_ANCHOR}
      tracksViewChanges={isTracking}
      accessibilityRole="button"
      accessibilityLabel={marker.accessibilityLabel}
      onPress={() => marker.onPress?.()}
    >
      {marker.icon}
    </Marker>
  );
}
