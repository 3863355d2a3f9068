import { formatDistance, searchSortSchema } from '@tandian/contracts';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/ui/Chip';
import { HorizontalScroll } from '@/components/ui/HorizontalScroll';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useCity } from '@/hooks/cities/useCities';
import { type SearchCriteria, useSearchOrigin } from '@/hooks/search/useSearch';
import { FilterChip } from './FilterChip';
import { type CriteriaProps, listSpendRanges, RADIUS_OPTIONS_METERS, RATING_OPTIONS } from './filterOptions';
import { OriginChip } from './OriginChip';

export function FilterBar({ criteria, onChange, hasSort }: CriteriaProps & { hasSort: boolean }) {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const { currency } = useCity();
  const { isCityCenter } = useSearchOrigin(criteria);
  const sorts = searchSortSchema.options.filter((sort) => sort !== 'distance' || !isCityCenter);
  const spendRanges = listSpendRanges(currency);

  function buildOptions<Value>(values: Value[], getLabel: (value: Value) => string) {
    return [
      { value: undefined, label: t('search.any') },
      ...values.map((value) => ({ value, label: getLabel(value) })),
    ];
  }

  function formatSpendRange({ minSpend, maxSpend }: SearchCriteria): string {
    const min = formatPrice(minSpend ?? 0, currency);
    if (maxSpend === undefined) {
      return t('search.spendFrom', { min });
    }
    const max = formatPrice(maxSpend, currency);
    return minSpend === undefined ? t('search.spendUpTo', { max }) : `${min}–${max}`;
  }

  return (
    <HorizontalScroll>
      {hasSort && (
        <FilterChip
          title={t('search.sortTitle')}
          defaultLabel={t('search.sorts.relevance')}
          options={sorts.map((sort) => ({ value: sort, label: t(`search.sorts.${sort}`) }))}
          value={criteria.sort ?? 'relevance'}
          onSelect={(sort) => onChange({ sort })}
        />
      )}
      <FilterChip
        title={t('search.distance')}
        options={buildOptions(RADIUS_OPTIONS_METERS, (meters) => formatDistance(meters).replace('.0', ''))}
        value={criteria.radiusMeters}
        onSelect={(radiusMeters) => onChange({ radiusMeters })}
      />
      <Chip
        role="checkbox"
        label={t('search.openNow')}
        isSelected={criteria.openNow}
        onPress={() => onChange({ openNow: !criteria.openNow })}
      />
      <Chip
        role="checkbox"
        label={t('search.hasDeals')}
        isSelected={criteria.hasDeals}
        onPress={() => onChange({ hasDeals: !criteria.hasDeals })}
      />
      <FilterChip
        title={t('search.rating')}
        options={buildOptions(RATING_OPTIONS, (rating) => t('search.ratingFrom', { rating: rating.toFixed(1) }))}
        value={criteria.minRating}
        onSelect={(minRating) => onChange({ minRating })}
      />
      <FilterChip
        title={t('search.spend')}
        options={buildOptions(spendRanges, formatSpendRange)}
        value={spendRanges.find(
          (range) => range.minSpend === criteria.minSpend && range.maxSpend === criteria.maxSpend,
        )}
        onSelect={(range) => onChange({ minSpend: range?.minSpend, maxSpend: range?.maxSpend })}
      />
      <OriginChip criteria={criteria} onChange={onChange} />
    </HorizontalScroll>
  );
}
