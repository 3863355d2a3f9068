import { useImperativeHandle } from 'react';
import { Pressable, View } from 'react-native';

/** Markers are buttons. A test pans with `fireEvent(screen.getByTestId('map'), 'boundsChange', bounds)`. */
function FakeMapView({ ref, markers, onBoundsChange }) {
  useImperativeHandle(ref, () => ({ fitBounds: (bounds) => onBoundsChange?.(bounds) }));
  return (
    <View testID="map">
      {markers.map(({ key, label, content, onPress }) => (
        <Pressable key={key} role={onPress ? 'button' : 'img'} aria-label={label} onPress={onPress}>
          {content}
        </Pressable>
      ))}
    </View>
  );
}

export function createFakeMap() {
  return { MapView: FakeMapView };
}
