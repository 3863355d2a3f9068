import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from '@/hooks/app/useTheme';
import { useDeviceServices } from '@/services/deviceServices';
import type { MapMarker, MapViewProps } from '@/services/map/mapService';
import { usePositionStore } from '@/stores/positionStore';

/** The server's tiles and the user's position. It fills its parent, which must also show `MapAttribution`. */
export function TileMap({ markers, ...props }: Omit<MapViewProps, 'tileUrlTemplate'>) {
  const { t } = useTranslation();
  const { map, apiUrl } = useDeviceServices();
  const { colorScheme } = useTheme();
  const position = usePositionStore((state) => state.position);
  // In mainland China, the platform's own position marker is in GCJ-02 and misses these tiles by about 500 m.
  const positionMarkers: MapMarker[] = position
    ? [
        {
          key: 'position',
          position,
          label: t('map.yourPosition'),
          content: <View className="h-5 w-5 rounded-full border-[3px] border-white bg-success" />,
        },
      ]
    : [];
  return (
    <View className="absolute inset-0 bg-surface-muted">
      <map.MapView
        {...props}
        tileUrlTemplate={`${apiUrl}/tiles/{z}/{x}/{y}?theme=${colorScheme}`}
        markers={[...positionMarkers, ...markers].map((marker) => ({ ...marker, key: `${colorScheme}:${marker.key}` }))}
      />
    </View>
  );
}
