import type { SearchSort } from '@tandian/contracts';
import sql, { type Sql } from 'sql-template-tag';
import type { MatchScope, SearchCriteria } from './conditions';

/** A subset of the matches that one index can return in order. */
export interface SortTier {
  order: 'distance' | 'rating' | 'spend';
  scope?: MatchScope;
  condition?: Sql;
}

/** A sort is a sequence of disjoint tiers. A computed score would need every match to be read before the first page. */
export function listSortTiers(sort: SearchSort, { query, minRating, minSpend, maxSpend }: SearchCriteria): SortTier[] {
  switch (sort) {
    case 'relevance':
      return query
        ? [
            { order: 'distance', scope: 'name' },
            { order: 'distance', scope: 'details' },
          ]
        : [{ order: 'distance' }];
    case 'distance':
      return [{ order: 'distance' }];
    case 'rating':
      return minRating
        ? [{ order: 'rating' }]
        : [
            { order: 'rating', condition: sql`rating_score > 0` },
            { order: 'distance', condition: sql`rating IS NULL` },
          ];
    case 'spend':
      return minSpend !== undefined || maxSpend !== undefined
        ? [{ order: 'spend' }]
        : [
            { order: 'spend', condition: sql`avg_spend IS NOT NULL` },
            { order: 'distance', condition: sql`avg_spend IS NULL` },
          ];
  }
}
