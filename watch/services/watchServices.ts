import { createContext, use } from 'react';
import type { BackHandler } from 'react-native';
import type { LocationService } from '@/services/location';
import type { SecureStorage } from '@/services/secureStorage';

/** Everything that the app needs from the watch and that an entry point supplies. */
export interface WatchServices {
  apiUrl: string;
  deviceName: string;
  secureStorage: SecureStorage;
  location: LocationService;
  backHandler: Pick<typeof BackHandler, 'addEventListener'>;
  display: {
    /** Keeps the screen on at full brightness until `restoreBrightness`. */
    maximizeBrightness(): Promise<unknown>;
    restoreBrightness(): Promise<unknown>;
  };
}

export const WatchServicesContext = createContext<WatchServices | null>(null);

export function useWatchServices(): WatchServices {
  const services = use(WatchServicesContext);
  if (!services) {
    throw new Error('useWatchServices requires a WatchServicesContext provider');
  }
  return services;
}
