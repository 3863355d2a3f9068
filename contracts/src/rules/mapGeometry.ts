import { type Coordinates, EARTH_RADIUS_METERS, toRadians } from './geo';

export const TILE_SIZE = 512;
export const MAX_TILE_ZOOM = 22;

const METERS_PER_DEGREE = toRadians(EARTH_RADIUS_METERS);

/** A box in degrees. It does not cross the antimeridian. */
export interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

export function getBoundsCenter({ south, west, north, east }: Bounds): Coordinates {
  return { lat: (south + north) / 2, lng: (west + east) / 2 };
}

/** The box around a circle. */
export function createBounds({ lat, lng }: Coordinates, radiusMeters: number): Bounds {
  const latOffset = radiusMeters / METERS_PER_DEGREE;
  const lngOffset = latOffset / Math.cos(toRadians(lat));
  return { south: lat - latOffset, west: lng - lngOffset, north: lat + latOffset, east: lng + lngOffset };
}

export function mergeBounds(first: Bounds, second: Bounds): Bounds {
  return {
    south: Math.min(first.south, second.south),
    west: Math.min(first.west, second.west),
    north: Math.max(first.north, second.north),
    east: Math.max(first.east, second.east),
  };
}
