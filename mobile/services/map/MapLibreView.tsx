import { Camera, type CameraRef, type LngLatBounds, Map, type MapProps, Marker } from '@maplibre/maplibre-react-native';
import { type Bounds, TILE_SIZE } from '@tandian/contracts';
import { useImperativeHandle, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { CAMERA_ANIMATION_MS, type MapViewProps } from './mapService';

/** Tiles are rendered at twice the density of a point. */
const TILE_SIZE_POINTS = TILE_SIZE / 2;

function toLngLatBounds({ south, west, north, east }: Bounds): LngLatBounds {
  return [west, south, east, north];
}

function buildMapStyle(tileUrlTemplate: string): MapProps['mapStyle'] {
  return {
    version: 8,
    sources: { tiles: { type: 'raster', tiles: [tileUrlTemplate], tileSize: TILE_SIZE_POINTS } },
    layers: [{ id: 'tiles', type: 'raster', source: 'tiles' }],
  };
}

export function MapLibreView({ ref, tileUrlTemplate, initialBounds, markers, onBoundsChange }: MapViewProps) {
  const cameraRef = useRef<CameraRef>(null);
  const mapStyle = useMemo(() => buildMapStyle(tileUrlTemplate), [tileUrlTemplate]);
  useImperativeHandle(ref, () => ({
    fitBounds: (bounds) => cameraRef.current?.fitBounds(toLngLatBounds(bounds), { duration: CAMERA_ANIMATION_MS }),
  }));
  return (
    <Map
      style={StyleSheet.absoluteFill}
      mapStyle={mapStyle}
      // A SurfaceView ignores the clipping of a rounded or scrolling parent.
      androidView="texture"
      attribution={false}
      logo={false}
      touchRotate={false}
      touchPitch={false}
      onRegionDidChange={({ nativeEvent }) => {
        const [west, south, east, north] = nativeEvent.bounds;
        onBoundsChange?.({ south, west, north, east });
      }}
    >
      <Camera ref={cameraRef} initialViewState={{ bounds: toLngLatBounds(initialBounds) }} />
      {markers.map(({ key, position, label, content, onPress }) => (
        <Marker key={key} lngLat={[position.lng, position.lat]} onPress={onPress}>
          <View accessible aria-label={label}>
            {content}
          </View>
        </Marker>
      ))}
    </Map>
  );
}
