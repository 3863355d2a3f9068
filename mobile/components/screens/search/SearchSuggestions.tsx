import { CATEGORY_NAMES, categoryIdSchema, formatDistance } from '@tandian/contracts';
import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { useScrollProps } from '@/components/ui/useScrollProps';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useLocale } from '@/hooks/app/useLocale';
import { type SearchCriteria, useMerchantSuggestions } from '@/hooks/search/useSearch';
import { addRecentSearch, clearRecentSearches, useRecentSearchStore } from '@/stores/recentSearchStore';
import { joinDetails } from '@/utils/joinDetails';

const SUGGESTED_CATEGORY_IDS = categoryIdSchema.options.slice(0, 12);

interface SearchSuggestionsProps {
  /** The text in the search field. */
  query: string;
  criteria: SearchCriteria;
  onSelect: (query: string) => void;
}

function MerchantSuggestions({ query, criteria: { categoryId, pickedOrigin }, onSelect }: SearchSuggestionsProps) {
  const { t } = useTranslation();
  const { getMerchantName } = useFormatters();
  const suggestions = useMerchantSuggestions({ query, categoryId, pickedOrigin });

  function openMerchant(merchantId: string) {
    Keyboard.dismiss();
    addRecentSearch(query);
    router.push(`/merchants/${merchantId}`);
  }

  return (
    <RowGroup>
      <Row icon={Search} title={t('search.searchFor', { query })} onPress={() => onSelect(query)} />
      {suggestions.data?.items.map((merchant) => (
        <Row
          key={merchant.id}
          icon={MapPin}
          title={getMerchantName(merchant)}
          subtitle={joinDetails(
            merchant.address,
            merchant.distanceMeters !== null && formatDistance(merchant.distanceMeters),
          )}
          onPress={() => openMerchant(merchant.id)}
        />
      ))}
    </RowGroup>
  );
}

function RecentSearches({ onSelect }: Pick<SearchSuggestionsProps, 'onSelect'>) {
  const { t } = useTranslation();
  const queries = useRecentSearchStore((state) => state.queries);
  if (queries.length === 0) {
    return null;
  }
  return (
    <Section title={t('search.recent')} action={{ label: t('search.clearRecent'), onPress: clearRecentSearches }}>
      <RowGroup>
        {queries.map((query) => (
          <Row key={query} icon={Clock} title={query} onPress={() => onSelect(query)} />
        ))}
      </RowGroup>
    </Section>
  );
}

function CategorySuggestions() {
  const { t } = useTranslation();
  const locale = useLocale();
  return (
    <Section title={t('search.browse')}>
      <View className="flex-row flex-wrap gap-2">
        {SUGGESTED_CATEGORY_IDS.map((categoryId) => (
          <Chip
            key={categoryId}
            label={CATEGORY_NAMES[categoryId][locale]}
            onPress={() => router.push(`/categories/${categoryId}`)}
          />
        ))}
      </View>
    </Section>
  );
}

export function SearchSuggestions(props: SearchSuggestionsProps) {
  return (
    <KeyboardAwareScrollView {...useScrollProps()} tabIndex={0}>
      {props.query ? <MerchantSuggestions {...props} /> : <RecentSearches onSelect={props.onSelect} />}
      {!props.query && !props.criteria.categoryId && <CategorySuggestions />}
    </KeyboardAwareScrollView>
  );
}
