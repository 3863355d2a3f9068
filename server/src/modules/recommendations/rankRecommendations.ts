import { getOpenStatus, type Recommendation } from '@tandian/contracts';

/** The factor of a merchant at an infinite distance. Half of the reduction applies at `HALF_PENALTY_METERS`. */
const MIN_DISTANCE_FACTOR = 0.6;
const HALF_PENALTY_METERS = 3000;
const UNKNOWN_HOURS_FACTOR = 0.9;
const CLOSED_FACTOR = 0.75;
/** Applies once for each better merchant of the same category. */
const REPEATED_CATEGORY_FACTOR = 0.85;

interface ScoredRecommendation extends Recommendation {
  score: number;
}

function getDistanceFactor({ distanceMeters }: Recommendation): number {
  return MIN_DISTANCE_FACTOR + (1 - MIN_DISTANCE_FACTOR) / (1 + (distanceMeters ?? 0) / HALF_PENALTY_METERS);
}

function getHoursFactor({ hours, timeZone }: Recommendation, now: Date): number {
  if (!hours) {
    return UNKNOWN_HOURS_FACTOR;
  }
  return getOpenStatus(hours, timeZone, now).isOpen ? 1 : CLOSED_FACTOR;
}

function sortByScore(items: ScoredRecommendation[]): ScoredRecommendation[] {
  return items.toSorted((first, second) => second.score - first.score);
}

/** Adjusts each score for distance, opening hours and variety of category. Best first. */
export function rankRecommendations(items: ScoredRecommendation[], now: Date): Recommendation[] {
  const adjustedItems = sortByScore(
    items.map((item) => ({ ...item, score: item.score * getDistanceFactor(item) * getHoursFactor(item, now) })),
  );
  return sortByScore(
    adjustedItems.map((item, index) => {
      const repeatCount = adjustedItems
        .slice(0, index)
        .filter((other) => other.categoryIds[0] === item.categoryIds[0]).length;
      return { ...item, score: item.score * REPEATED_CATEGORY_FACTOR ** repeatCount };
    }),
  );
}
