import type { RecommendationFeed, RecommendationQuery } from '@tandian/contracts';
import type { ServerContext } from '../../infrastructure/context';
import type { Database } from '../../infrastructure/database';
import { getMerchant } from '../merchants/service';
import {
  type Candidate,
  type CandidateCriteria,
  selectCandidateMerchants,
  selectCategoryCandidates,
  selectSimilarCandidates,
  selectSources,
  type Source,
} from './candidateQueries';
import { insertDismissal, selectPersonalization } from './preferenceQueries';
import { rankRecommendations } from './rankRecommendations';

const FEED_SIZE = 20;
const SIMILAR_CANDIDATE_COUNT = 30;
const FALLBACK_CATEGORY_COUNT = 3;
/** Similar merchants score between this value and 1, and the category fallback between 0 and this value. */
const MAX_FALLBACK_SCORE = 0.3;
const MAX_RATING = 5;

/** One source for each category. Sources without co-visits come first, because nothing else represents them. */
function pickFallbackSources(sources: Source[]): Source[] {
  return sources
    .toSorted((first, second) => Number(first.hasNeighbors) - Number(second.hasNeighbors))
    .filter((source, index, sorted) => sorted.findIndex((other) => other.categoryId === source.categoryId) === index)
    .slice(0, FALLBACK_CATEGORY_COUNT);
}

async function listSimilarCandidates(database: Database, criteria: CandidateCriteria): Promise<Candidate[]> {
  const candidates = await selectSimilarCandidates(database, criteria, SIMILAR_CANDIDATE_COUNT);
  const maxScore = Math.max(...candidates.map((candidate) => candidate.score));
  return candidates.map((candidate) => ({
    ...candidate,
    score: MAX_FALLBACK_SCORE + ((1 - MAX_FALLBACK_SCORE) * candidate.score) / maxScore,
  }));
}

async function listFallbackCandidates(database: Database, criteria: CandidateCriteria): Promise<Candidate[]> {
  const sources = pickFallbackSources(criteria.sources);
  const limit = Math.ceil(FEED_SIZE / sources.length);
  const lists = await Promise.all(sources.map((source) => selectCategoryCandidates(database, criteria, source, limit)));
  // Adding 1 keeps an unrated merchant's score positive, so that distance and hours still order it.
  return lists
    .flat()
    .map((candidate) => ({ ...candidate, score: (MAX_FALLBACK_SCORE * (candidate.score + 1)) / (MAX_RATING + 1) }));
}

export async function getRecommendationFeed(
  { pool, clock }: ServerContext,
  userId: string | null,
  { lat, lng, ...query }: RecommendationQuery,
): Promise<RecommendationFeed> {
  if (userId && !(await selectPersonalization(pool, userId)).isEnabled) {
    return { items: [], isPersonalized: false };
  }
  const sources = await selectSources(pool, { ...query, userId });
  if (sources.length === 0) {
    return { items: [], isPersonalized: true };
  }

  const now = clock.now();
  const criteria = { ...query, userId, sources };
  const candidates = (
    await Promise.all([listSimilarCandidates(pool, criteria), listFallbackCandidates(pool, criteria)])
  ).flat();
  const candidateIds = candidates.map((candidate) => candidate.id);
  const origin = lat === undefined || lng === undefined ? null : { lat, lng };
  const merchants = await selectCandidateMerchants(pool, candidateIds, origin, now);
  const items = merchants.flatMap((merchant) => {
    // A merchant in both lists takes its first occurrence, which is the similar candidate.
    const candidate = candidates.find(({ id }) => id === merchant.id);
    const source = sources.find(({ id }) => id === candidate?.sourceId);
    return candidate && source
      ? [{ ...merchant, score: candidate.score, reason: { kind: source.kind, merchant: source } }]
      : [];
  });
  return { items: rankRecommendations(items, now).slice(0, FEED_SIZE), isPersonalized: true };
}

export async function dismissMerchant(database: Database, userId: string, merchantId: string): Promise<void> {
  await getMerchant(database, merchantId);
  await insertDismissal(database, userId, merchantId);
}
