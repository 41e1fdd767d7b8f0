import { useEffect, useEffectEvent, useMemo, useState, type ReactElement } from 'react';
import { PanResponder, Pressable, StyleSheet, Text, View } from 'react-native';

import type { MapCircle, MapMarker, MapViewProps } from '@services/mapService';

import MapBackground from './MapBackground';
import { fitRegion, getVisibleRegion, panViewport, toPixels, type Viewport } from './viewport';

// Jest reports no layout, so this size applies there.
const INITIAL_SIZE = { width: 390, height: 600 };
const NO_DRAG = { x: 0, y: 0 };
const MIN_DRAG_PIXELS = 4;

export default function MapStandIn(props: MapViewProps): ReactElement {
  const { targetRegion, markers, circles, colorScheme, isInteractive, onRegionChange } = props;
  const [size, setSize] = useState(INITIAL_SIZE);
  const [region, setRegion] = useState(targetRegion);
  const [dragPixels, setDragPixels] = useState(NO_DRAG);
  const { lat, lng, latDelta, lngDelta } = targetRegion;
  const moveKey = [lat, lng, latDelta, lngDelta, props.moveId].join();
  const [appliedMoveKey, setAppliedMoveKey] = useState(moveKey);
  if (moveKey !== appliedMoveKey) {
    setAppliedMoveKey(moveKey);
    setRegion(targetRegion);
  }

  const settledViewport = useMemo(() => fitRegion(region, size), [region, size]);
  const reportRegion = useEffectEvent((next: Viewport) => onRegionChange?.(getVisibleRegion(next)));
  useEffect(() => reportRegion(settledViewport), [settledViewport]);

  const panResponder = useMemo(
    () =>
      PanResponder.create({
        onMoveShouldSetPanResponder: (_, { dx, dy }) =>
          isInteractive && Math.hypot(dx, dy) > MIN_DRAG_PIXELS,
        onPanResponderMove: (_, { dx, dy }) => setDragPixels({ x: dx, y: dy }),
        onPanResponderRelease: (_, { dx, dy }) => {
          setRegion(getVisibleRegion(panViewport(settledViewport, { x: dx, y: dy })));
          setDragPixels(NO_DRAG);
        },
      }),
    [isInteractive, settledViewport],
  );

  const viewport = panViewport(settledViewport, dragPixels);
  const renderZoomButton = (label: string, symbol: string, factor: number) => (
    <Pressable
      role="button"
      aria-label={label}
      style={styles.zoomButton}
      onPress={() =>
        setRegion({
          ...region,
          latDelta: region.latDelta * factor,
          lngDelta: region.lngDelta * factor,
        })
      }
    >
      <Text allowFontScaling={false} style={styles.zoomSymbol}>
        {symbol}
      </Text>
    </Pressable>
  );

  return (
    <View
      testID="map"
      style={styles.map}
      onLayout={({ nativeEvent: { layout } }) => {
        if (layout.height > 0) setSize({ width: layout.width, height: layout.height });
      }}
      {...panResponder.panHandlers}
    >
      <MapBackground viewport={viewport} colorScheme={colorScheme} />
      {circles?.map((circle) => renderCircle(circle, viewport))}
      {markers.map((marker) => renderMarker(marker, viewport))}
      {isInteractive && (
        <View style={styles.zoomButtons}>
          {renderZoomButton('Zoom in', '+', 0.5)}
          {renderZoomButton('Zoom out', '−', 2)}
        </View>
      )}
    </View>
  );
}

function renderCircle(circle: MapCircle, viewport: Viewport): ReactElement {
  const { x, y } = toPixels(viewport, circle);
  const radius = circle.radiusM / viewport.metersPerPixel;
  const bounds = { left: x - radius, top: y - radius, width: radius * 2, height: radius * 2 };
  const colors = { backgroundColor: circle.fillColor, borderColor: circle.strokeColor };
  return <View key={circle.id} testID="map-circle" style={[styles.circle, bounds, colors]} />;
}

function renderMarker(marker: MapMarker, viewport: Viewport): ReactElement {
  const { x, y } = toPixels(viewport, marker);
  return (
    <Pressable
      key={marker.id}
      testID="map-marker"
      role="button"
      aria-label={marker.accessibilityLabel}
      onPress={marker.onPress}
      style={[styles.marker, { left: x, top: y }]}
    >
      {marker.icon}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  map: { position: 'absolute', inset: 0, overflow: 'hidden', userSelect: 'none' },
  circle: { position: 'absolute', borderRadius: 9999, borderWidth: 2 },
  marker: { position: 'absolute', transform: [{ translateX: '-50%' }, { translateY: '-50%' }] },
  zoomButtons: { position: 'absolute', top: 12, right: 12, gap: 6 },
  zoomButton: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
    backgroundColor: '#FFFFFFE6',
    boxShadow: '0 1px 3px #00000040',
  },
  zoomSymbol: { fontSize: 20, color: '#222222' },
});
