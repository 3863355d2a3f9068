import type { Coordinates } from '@tandian/contracts';
import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

const TIMEOUT_MS = 10_000;

export interface LocationService {
  /** Resolves null without permission, on failure and on timeout. It asks for permission only if `canPrompt`. */
  getPosition(options: { canPrompt: boolean }): Promise<Coordinates | null>;
}

/** expo-location can stay pending indefinitely, as on Android without Play services. */
function readPositionWithTimeout(): Promise<Coordinates | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), TIMEOUT_MS);
    getCurrentPositionAsync({ accuracy: Accuracy.Balanced })
      .then(({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }))
      .catch(() => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}

export const nativeLocation: LocationService = {
  async getPosition({ canPrompt }) {
    const permission = await (canPrompt ? requestForegroundPermissionsAsync() : getForegroundPermissionsAsync());
    return permission.granted ? readPositionWithTimeout() : null;
  },
};
