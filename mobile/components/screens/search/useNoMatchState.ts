import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import type { EmptyStateProps } from '@/components/ui/EmptyState';
import { type CriteriaProps, EMPTY_FILTERS, hasFilters, RADIUS_OPTIONS_METERS } from './filterOptions';

/** Offers the next way to get results: a wider radius, then no filters, then other words. */
export function useNoMatchState({ criteria, onChange }: CriteriaProps): EmptyStateProps {
  const { t } = useTranslation();
  const { radiusMeters } = criteria;
  if (radiusMeters !== undefined) {
    const widenRadius = () => onChange({ radiusMeters: RADIUS_OPTIONS_METERS.find((meters) => meters > radiusMeters) });
    return {
      icon: SearchX,
      title: t('search.noMatchInRadius'),
      action: { label: t('search.widen'), onPress: widenRadius },
    };
  }
  if (hasFilters(criteria)) {
    return {
      icon: SearchX,
      title: t('search.noMatch'),
      action: { label: t('search.clearFilters'), onPress: () => onChange(EMPTY_FILTERS) },
    };
  }
  return {
    icon: SearchX,
    title: t('search.noMatch'),
    message: t(criteria.query ? 'search.tryOtherWords' : 'search.tryOtherCity'),
  };
}
