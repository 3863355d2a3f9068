import { Platform } from 'react-native';
import { MapLibreView } from './MapLibreView';
import type { MapService } from './mapService';
import { PlatformMapView } from './PlatformMapView';

/** On Android, react-native-maps crashes without a Google Maps key, even when it shows only our tiles. */
export function createNativeMap(googleMapsApiKey: string | undefined): MapService {
  return { MapView: Platform.OS === 'android' && !googleMapsApiKey ? MapLibreView : PlatformMapView };
}

export const nativeMap = createNativeMap(process.env.EXPO_PUBLIC_GOOGLE_MAPS_API_KEY);
