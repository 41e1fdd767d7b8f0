import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { nativeMap } from '@services/native/nativeMap';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Circle: 'Circle',
  Marker: 'Marker',
}));

const REGION = { lat: 34.35, lng: 134.05, latDelta: 0.02, lngDelta: 0.03 };
const PLATFORM_REGION = {
  latitude: 34.35,
  longitude: 134.05,
  latitudeDelta: 0.02,
  longitudeDelta: 0.03,
};

function buildMap(overrides) {
  const props = { targetRegion: REGION, markers: [], colorScheme: 'light', isInteractive: true };
  return <nativeMap.MapView {...props} {...overrides} />;
}

function buildMarker(onPress) {
  return { id: 'a', lat: 34, lng: 134, accessibilityLabel: 'Bakery', icon: <Text />, onPress };
}

function renderMap(overrides = {}) {
  const animateToRegion = jest.fn();
  render(buildMap(overrides), { createNodeMock: () => ({ animateToRegion }) });
  return animateToRegion;
}

beforeEach(() => jest.useFakeTimers());

test('opens at the target region', () => {
  renderMap();

  expect(screen.root.props.initialRegion).toEqual(PLATFORM_REGION);
});

test('moves to a new target once the map is ready', () => {
  const animateToRegion = renderMap();

  screen.rerender(buildMap({ targetRegion: { ...REGION, lat: 35 } }));
  fireEvent(screen.root, 'mapReady');

  expect(animateToRegion.mock.calls).toEqual([[{ ...PLATFORM_REGION, latitude: 35 }]]);
});

test('stays where the member moved it when the target has the same values', () => {
  const animateToRegion = renderMap();
  fireEvent(screen.root, 'mapReady');
  animateToRegion.mockClear();

  screen.rerender(buildMap({ targetRegion: { ...REGION } }));

  expect(animateToRegion).not.toHaveBeenCalled();
});

test('returns to the same target when moveId changes', () => {
  const animateToRegion = renderMap({ moveId: 1 });
  fireEvent(screen.root, 'mapReady');
  animateToRegion.mockClear();

  screen.rerender(buildMap({ moveId: 2 }));

  expect(animateToRegion.mock.calls).toEqual([[PLATFORM_REGION]]);
});

test('reports the visible region after a movement', () => {
  const onRegionChange = jest.fn();
  renderMap({ onRegionChange });

  fireEvent(screen.root, 'regionChangeComplete', PLATFORM_REGION);

  expect(onRegionChange.mock.calls).toEqual([[REGION]]);
});

test('leaves touches to the screen when it is not interactive', () => {
  renderMap({ isInteractive: false });

  expect(screen.root.props).toMatchObject({ pointerEvents: 'none', scrollEnabled: false });
});

test('draws a circle with its radius in metres', () => {
  renderMap({ circles: [{ id: 'a', lat: 34, lng: 134, radiusM: 80 }] });

  expect(screen.root.findByType('Circle').props).toMatchObject({
    center: { latitude: 34, longitude: 134 },
    radius: 80,
  });
});

test('reports a pressed marker', () => {
  const onPress = jest.fn();
  renderMap({ markers: [buildMarker(onPress)] });

  fireEvent.press(screen.getByLabelText('Bakery'));

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('stops redrawing a marker once its icon has loaded', () => {
  renderMap({ markers: [buildMarker()] });

  act(() => jest.runOnlyPendingTimers());

  expect(screen.getByLabelText('Bakery').props.tracksViewChanges).toBe(false);
});
