export interface Coordinates {
  lat: number;
  lng: number;
}

export const EARTH_RADIUS_METERS = 6_378_137;
/** A position farther than this from a city's centre is outside that city. */
export const CITY_RADIUS_METERS = 100_000;

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Haversine distance, rounded to metres. */
export function getDistanceMeters(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) * Math.cos(toRadians(to.lat)) * Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return Math.round(2 * EARTH_RADIUS_METERS * Math.asin(Math.min(1, Math.sqrt(haversine))));
}

export function findNearestCity<City extends Coordinates>(
  cities: readonly City[],
  position: Coordinates,
): City | undefined {
  return cities
    .filter((city) => getDistanceMeters(city, position) <= CITY_RADIUS_METERS)
    .sort((first, second) => getDistanceMeters(first, position) - getDistanceMeters(second, position))[0];
}

export function formatDistance(meters: number): string {
  const roundedMeters = Math.max(10, Math.round(meters / 10) * 10);
  return roundedMeters < 1000 ? `${roundedMeters} m` : `${(meters / 1000).toFixed(meters < 9950 ? 1 : 0)} km`;
}
