import { type Bounds, type Coordinates, createBounds, getBoundsCenter, getDistanceMeters } from '@tandian/contracts';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import type { MapCamera } from '@/services/map/mapService';
import { LocateButton } from './LocateButton';
import { MapAttribution } from './MapAttribution';
import { TileMap } from './TileMap';

const VIEW_RADIUS_METERS = 400;
/** A map reports its initial bounds with a rounding error, which is not a change by the user. */
const MIN_MOVEMENT_METERS = 4;

interface PinPickerProps {
  /** The map starts here. To move it to another value later, change the component's `key`. */
  value: Coordinates;
  onChange: (position: Coordinates) => void;
}

/** The user moves the map under a fixed pin. */
export function PinPicker({ value, onChange }: PinPickerProps) {
  const { t } = useTranslation();
  const cameraRef = useRef<MapCamera>(null);

  function handleBoundsChange(bounds: Bounds) {
    const center = getBoundsCenter(bounds);
    if (getDistanceMeters(center, value) >= MIN_MOVEMENT_METERS) {
      onChange(center);
    }
  }

  return (
    <View className="gap-2">
      <View className="h-72 overflow-hidden rounded-2xl border border-border">
        <TileMap
          ref={cameraRef}
          initialBounds={createBounds(value, VIEW_RADIUS_METERS)}
          markers={[]}
          onBoundsChange={handleBoundsChange}
        />
        <View pointerEvents="none" className="absolute inset-x-0 bottom-1/2 items-center">
          <View className="h-7 w-7 rounded-full border-8 border-foreground bg-background" />
          <View className="h-3.5 w-0.5 bg-foreground" />
        </View>
        <MapAttribution className="absolute left-2 top-2" />
        <View className="absolute bottom-2 right-2">
          <LocateButton
            onLocate={(position) => cameraRef.current?.fitBounds(createBounds(position, VIEW_RADIUS_METERS))}
          />
        </View>
      </View>
      <Text variant="caption">{t('map.pinHint')}</Text>
    </View>
  );
}
