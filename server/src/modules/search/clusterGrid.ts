import { type Bounds, getBoundsCenter, type MapCluster, mergeBounds, toRadians } from '@tandian/contracts';

const MAX_COLUMN_COUNT = 6;
const MAX_ROW_COUNT = 13;
const MIN_CELL_DEGREES = 1e-6;
/** As a fraction of a cell. Markers that are closer would overlap on a phone. */
const MIN_CLUSTER_SPACING = 0.65;

export interface CellSize {
  latDegrees: number;
  lngDegrees: number;
}

/** Cells are square at `cityLatitude`. Their width is a power of two, so panning keeps the same grid. */
export function getCellSize({ south, west, north, east }: Bounds, cityLatitude: number): CellSize {
  const aspectRatio = Math.cos(toRadians(cityLatitude));
  const minDegrees = Math.max(
    (east - west) / MAX_COLUMN_COUNT,
    (north - south) / aspectRatio / MAX_ROW_COUNT,
    MIN_CELL_DEGREES,
  );
  const lngDegrees = 2 ** Math.ceil(Math.log2(minDegrees));
  return { lngDegrees, latDegrees: lngDegrees * aspectRatio };
}

function getCellDistance(first: MapCluster, second: MapCluster, cellSize: CellSize): number {
  const from = getBoundsCenter(first.bounds);
  const to = getBoundsCenter(second.bounds);
  return Math.hypot((to.lat - from.lat) / cellSize.latDegrees, (to.lng - from.lng) / cellSize.lngDegrees);
}

/** Joins clusters that lie close together on both sides of a cell edge. */
export function mergeAdjacentClusters(clusters: MapCluster[], cellSize: CellSize): MapCluster[] {
  const mergedClusters: MapCluster[] = [];
  for (const cluster of clusters) {
    const adjacent = mergedClusters.find((other) => getCellDistance(cluster, other, cellSize) < MIN_CLUSTER_SPACING);
    if (adjacent) {
      adjacent.count += cluster.count;
      adjacent.bounds = mergeBounds(adjacent.bounds, cluster.bounds);
      adjacent.merchant = null;
    } else {
      mergedClusters.push({ ...cluster });
    }
  }
  return mergedClusters;
}
