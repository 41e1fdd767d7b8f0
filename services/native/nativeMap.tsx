import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import PlatformMap, { Circle, type LatLng, type Region } from 'react-native-maps';

import type { Coordinates } from '@contract/primitives';

import type { MapRegion, MapService, MapViewProps } from '../mapService';
import NativeMapMarker from './NativeMapMarker';

function toLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

function toPlatformRegion(region: MapRegion): Region {
  return { ...toLatLng(region), latitudeDelta: region.latDelta, longitudeDelta: region.lngDelta };
}

function MapView(props: MapViewProps): ReactElement {
  const { targetRegion, markers, circles, colorScheme, isInteractive, onRegionChange } = props;
  const mapRef = useRef<PlatformMap>(null);
  const [initialRegion] = useState(() => toPlatformRegion(targetRegion));
  const [isReady, setIsReady] = useState(false);

  // Android ignores a camera move until the map is ready.
  const { lat, lng, latDelta, lngDelta } = targetRegion;
  useEffect(() => {
    if (!isReady) return;
    mapRef.current?.animateToRegion(toPlatformRegion({ lat, lng, latDelta, lngDelta }));
  }, [isReady, props.moveId, lat, lng, latDelta, lngDelta]);

  function handleRegionChange({ latitude, longitude, latitudeDelta, longitudeDelta }: Region) {
    onRegionChange?.({
      lat: latitude,
      lng: longitude,
      latDelta: latitudeDelta,
      lngDelta: longitudeDelta,
    });
  }

  return (
    <PlatformMap
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      pointerEvents={isInteractive ? 'auto' : 'none'}
      initialRegion={initialRegion}
      userInterfaceStyle={colorScheme}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsPointsOfInterests={false}
      onMapReady={() => setIsReady(true)}
      onRegionChangeComplete={handleRegionChange}
    >
      {circles?.map((circle) => (
        <Circle
          key={circle.id}
          center={toLatLng(circle)}
          radius={circle.radiusM}
          fillColor={circle.fillColor}
          strokeColor={circle.strokeColor}
          strokeWidth={2}
        />
      ))}
      {markers.map((marker) => (
        <NativeMapMarker key={marker.id} marker={marker} />
      ))}
    </PlatformMap>
  );
}

// The key replaces the map when the theme changes, because Android reads userInterfaceStyle only
// when it creates one.
export const nativeMap: MapService = {
  MapView: (props) => <MapView key={props.colorScheme} {...props} />,
};
