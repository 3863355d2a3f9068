import { type Bounds, getBoundsCenter, toRadians } from '@tandian/contracts';
import { Map, Overlay, type Point } from 'pigeon-maps';
import { useImperativeHandle, useState } from 'react';
import { type LayoutRectangle, Pressable, StyleSheet, View } from 'react-native';
import type { MapService, MapViewProps } from '@/services/map/mapService';

const TILE_SIZE_POINTS = 256;
const MAX_ZOOM = 20;

function toCamera(bounds: Bounds, { width, height }: LayoutRectangle): { center: Point; zoom: number } {
  const { lat, lng } = getBoundsCenter(bounds);
  const pointsPerDegree = Math.min(
    width / (bounds.east - bounds.west),
    (height * Math.cos(toRadians(lat))) / (bounds.north - bounds.south),
  );
  return { center: [lat, lng], zoom: Math.min(MAX_ZOOM, Math.log2((pointsPerDegree * 360) / TILE_SIZE_POINTS)) };
}

function PigeonMap({
  ref,
  tileUrlTemplate,
  initialBounds,
  markers,
  onBoundsChange,
  layout,
}: MapViewProps & { layout: LayoutRectangle }) {
  const [camera, setCamera] = useState(() => toCamera(initialBounds, layout));
  useImperativeHandle(ref, () => ({ fitBounds: (bounds) => setCamera(toCamera(bounds, layout)) }));
  return (
    <Map
      {...camera}
      width={layout.width}
      height={layout.height}
      maxZoom={MAX_ZOOM}
      zoomSnap={false}
      attribution={false}
      provider={(x, y, zoom) => tileUrlTemplate.replace('{z}/{x}/{y}', `${zoom}/${x}/${y}`)}
      onBoundsChanged={({ center, zoom, bounds: { sw, ne } }) => {
        setCamera({ center, zoom });
        onBoundsChange?.({ south: sw[0], west: sw[1], north: ne[0], east: ne[1] });
      }}
    >
      {markers.map(({ key, position, label, content, onPress }) => (
        <Overlay key={key} anchor={[position.lat, position.lng]} style={{ pointerEvents: 'none' }}>
          <div style={{ transform: 'translate(-50%, -50%)', pointerEvents: 'auto' }}>
            {onPress ? (
              <Pressable role="button" aria-label={label} onPress={onPress}>
                {content}
              </Pressable>
            ) : (
              <View role="img" aria-label={label}>
                {content}
              </View>
            )}
          </div>
        </Overlay>
      ))}
    </Map>
  );
}

function BrowserMapView(props: MapViewProps) {
  const [layout, setLayout] = useState<LayoutRectangle>();
  return (
    // A screen that another one covers has a width of zero.
    <View
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent }) => nativeEvent.layout.width > 0 && setLayout(nativeEvent.layout)}
    >
      {layout && <PigeonMap {...props} layout={layout} />}
    </View>
  );
}

export const browserMap: MapService = { MapView: BrowserMapView };
