import { cityIdSchema, type RankingKey, rankingKindSchema } from '@tandian/contracts';
import { useCity } from '@/hooks/cities/useCities';

export interface RankingRouteParams {
  cityId?: string;
  kind?: string;
}

/** The defaults are the chosen city and the stylists. */
export function useRankingKey({ cityId, kind }: RankingRouteParams): RankingKey {
  return {
    cityId: cityIdSchema.catch(useCity().id).parse(cityId),
    kind: rankingKindSchema.catch('stylist').parse(kind),
  };
}
