import { type Bounds, type Coordinates, createBounds, getBoundsCenter, getDistanceMeters } from '@tandian/contracts';

export const NEARBY_RADIUS_METERS = 700;
const FITTED_RESULT_COUNT = 5;
/** Keeps the outermost markers clear of the screen's edges. */
const PADDING_FACTOR = 1.3;
/** Zooming in does not separate merchants within this radius. */
const MIN_CLUSTER_RADIUS_METERS = 25;

/** Centred on the origin, and wide enough for the first results. */
export function getResultBounds(origin: Coordinates, results: Coordinates[]): Bounds {
  const distances = results.slice(0, FITTED_RESULT_COUNT).map((result) => getDistanceMeters(origin, result));
  return createBounds(origin, Math.max(NEARBY_RADIUS_METERS, PADDING_FACTOR * Math.max(0, ...distances)));
}

/** At least one zoom level closer than `viewport`. Returns null for a cluster that zooming cannot split. */
export function getZoomBounds(clusterBounds: Bounds, viewport: Bounds): Bounds | null {
  const center = getBoundsCenter(clusterBounds);
  const radiusMeters = getDistanceMeters(center, { lat: clusterBounds.north, lng: clusterBounds.east });
  const viewportWidthMeters = getDistanceMeters({ ...center, lng: viewport.west }, { ...center, lng: viewport.east });
  return radiusMeters < MIN_CLUSTER_RADIUS_METERS
    ? null
    : createBounds(center, Math.min(PADDING_FACTOR * radiusMeters, viewportWidthMeters / 4));
}
