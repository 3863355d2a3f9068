import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform, Text } from 'react-native';
import { MapLibreView } from '@/services/map/MapLibreView';
import { createNativeMap } from '@/services/map/nativeMap';
import { PlatformMapView } from '@/services/map/PlatformMapView';

jest.mock('react-native-maps', () => ({ __esModule: true, default: 'Map', Marker: 'Marker', UrlTile: 'UrlTile' }));
jest.mock('@maplibre/maplibre-react-native', () => ({ Map: 'Map', Marker: 'Marker', Camera: 'Camera' }));

const TILE_URL_TEMPLATE = 'https://api.example/tiles/{z}/{x}/{y}';
const BOUNDS = { south: 31, west: 120, north: 32, east: 122 };
const REGION = { latitude: 31.5, longitude: 121, latitudeDelta: 1, longitudeDelta: 2 };

function renderMap(MapView) {
  const nativeMethods = { animateToRegion: jest.fn(), fitBounds: jest.fn() };
  const marker = {
    key: 'a',
    position: { lat: 31.2, lng: 121.4 },
    label: 'Pin',
    content: <Text>4.5</Text>,
    onPress: jest.fn(),
  };
  const props = { ref: createRef(), onBoundsChange: jest.fn() };
  render(<MapView {...props} tileUrlTemplate={TILE_URL_TEMPLATE} initialBounds={BOUNDS} markers={[marker]} />, {
    createNodeMock: () => nativeMethods,
  });
  return { ...props, marker, nativeMethods };
}

function getProps(type) {
  return screen.UNSAFE_getByType(type).props;
}

afterEach(() => jest.restoreAllMocks());

it.each([
  ['android', undefined, MapLibreView],
  ['android', 'key', PlatformMapView],
  ['ios', undefined, PlatformMapView],
])('on %s with Google Maps key %s uses %p', (platform, key, ExpectedView) => {
  jest.replaceProperty(Platform, 'OS', platform);

  expect(createNativeMap(key).MapView).toBe(ExpectedView);
});

describe.each([
  ['react-native-maps', PlatformMapView, ['regionChangeComplete', REGION], ['animateToRegion', REGION]],
  [
    'MapLibre',
    MapLibreView,
    ['regionDidChange', { nativeEvent: { bounds: [120, 31, 122, 32] } }],
    ['fitBounds', [120, 31, 122, 32]],
  ],
])('%s', (_name, MapView, movementEvent, [cameraMethod, expectedTarget]) => {
  it('reports the bounds after a movement', () => {
    const { onBoundsChange } = renderMap(MapView);

    fireEvent(screen.root, ...movementEvent);

    expect(onBoundsChange).toHaveBeenCalledWith(BOUNDS);
  });

  it('moves the camera to bounds', () => {
    const { ref, nativeMethods } = renderMap(MapView);

    ref.current.fitBounds(BOUNDS);

    expect(nativeMethods[cameraMethod]).toHaveBeenCalledWith(expectedTarget, expect.anything());
  });

  it('reports a marker press', () => {
    const { marker } = renderMap(MapView);

    fireEvent.press(screen.getByLabelText('Pin'));

    expect(marker.onPress).toHaveBeenCalledTimes(1);
  });
});

it('replaces the base map of react-native-maps with our tiles', () => {
  renderMap(PlatformMapView);

  expect(getProps('UrlTile')).toMatchObject({
    urlTemplate: TILE_URL_TEMPLATE,
    tileSize: 512,
    shouldReplaceMapContent: true,
  });
  expect(getProps('Map').mapType).toBe(Platform.select({ android: 'none', ios: 'standard' }));
});

it('stops redrawing a react-native-maps marker after its layout', () => {
  renderMap(PlatformMapView);

  fireEvent(screen.getByText('4.5'), 'layout');

  expect(getProps('Marker').tracksViewChanges).toBe(false);
});

it('gives MapLibre our tiles as its only source', () => {
  renderMap(MapLibreView);

  expect(Object.values(getProps('Map').mapStyle.sources)).toMatchObject([{ tiles: [TILE_URL_TEMPLATE] }]);
});

it('gives MapLibre a marker position with the longitude first', () => {
  renderMap(MapLibreView);

  expect(getProps('Marker').lngLat).toEqual([121.4, 31.2]);
});
