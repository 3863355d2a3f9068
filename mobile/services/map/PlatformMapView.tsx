import { type Bounds, getBoundsCenter, TILE_SIZE } from '@tandian/contracts';
import { useImperativeHandle, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { Marker, type Region, UrlTile } from 'react-native-maps';
import { CAMERA_ANIMATION_MS, type MapMarker, type MapViewProps } from './mapService';

function toRegion(bounds: Bounds): Region {
  const { lat, lng } = getBoundsCenter(bounds);
  return {
    latitude: lat,
    longitude: lng,
    latitudeDelta: bounds.north - bounds.south,
    longitudeDelta: bounds.east - bounds.west,
  };
}

function toBounds({ latitude, longitude, latitudeDelta, longitudeDelta }: Region): Bounds {
  return {
    south: latitude - latitudeDelta / 2,
    west: longitude - longitudeDelta / 2,
    north: latitude + latitudeDelta / 2,
    east: longitude + longitudeDelta / 2,
  };
}

function PlatformMarker({ marker: { position, label, content, onPress } }: { marker: MapMarker }) {
  const [hasLayout, setHasLayout] = useState(false);
  return (
    <Marker
      coordinate={{ latitude: position.lat, longitude: position.lng }}
      anchor={{ x: 0.5, y: 0.5 }}
      accessibilityLabel={label}
      // While this is on, Android redraws the marker's bitmap on every frame.
      tracksViewChanges={!hasLayout}
      onPress={onPress}
    >
      <View onLayout={() => setHasLayout(true)}>{content}</View>
    </Marker>
  );
}

/** MapKit on iOS and Google Maps on Android, with our tiles instead of their base map. */
export function PlatformMapView({ ref, tileUrlTemplate, initialBounds, markers, onBoundsChange }: MapViewProps) {
  const mapRef = useRef<MapView>(null);
  useImperativeHandle(ref, () => ({
    fitBounds: (bounds) => mapRef.current?.animateToRegion(toRegion(bounds), CAMERA_ANIMATION_MS),
  }));
  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      mapType={Platform.OS === 'android' ? 'none' : 'standard'}
      initialRegion={toRegion(initialBounds)}
      onRegionChangeComplete={(region) => onBoundsChange?.(toBounds(region))}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
    >
      <UrlTile key={tileUrlTemplate} urlTemplate={tileUrlTemplate} tileSize={TILE_SIZE} shouldReplaceMapContent />
      {markers.map((marker) => (
        <PlatformMarker key={marker.key} marker={marker} />
      ))}
    </MapView>
  );
}
