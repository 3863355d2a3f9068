import { CITY_RADIUS_METERS, type Coordinates, getDistanceMeters } from '@tandian/contracts';
import { useMutation } from '@tanstack/react-query';
import { useDeviceServices } from '@/services/deviceServices';
import { usePositionStore } from '@/stores/positionStore';
import { useCity } from './useCities';

/** Where distances are measured from: the user's position inside the chosen city, and otherwise its centre. */
export function useOrigin(): { origin: Coordinates; isUserPosition: boolean } {
  const { lat, lng } = useCity();
  const position = usePositionStore((state) => state.position);
  return position && getDistanceMeters(position, { lat, lng }) <= CITY_RADIUS_METERS
    ? { origin: position, isUserPosition: true }
    : { origin: { lat, lng }, isUserPosition: false };
}

/** Asks for permission if needed, then reads the position. The result is null when there is none. */
export function useRequestPosition() {
  const { location } = useDeviceServices();
  return useMutation({
    mutationFn: () => location.getPosition({ canPrompt: true }),
    onSuccess: (position) => usePositionStore.setState({ position }),
    meta: { keepsQueries: true },
  });
}
