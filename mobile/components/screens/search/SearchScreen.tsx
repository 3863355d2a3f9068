import { CATEGORY_NAMES, type CategoryId } from '@tandian/contracts';
import List from 'lucide-react-native/icons/list';
import MapIcon from 'lucide-react-native/icons/map';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { OriginNotice } from '@/components/city/OriginNotice';
import { MerchantCard } from '@/components/merchant/MerchantCard';
import { IconButton } from '@/components/ui/IconButton';
import { PagedList } from '@/components/ui/PagedList';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { SearchInput } from '@/components/ui/SearchInput';
import { TextButton } from '@/components/ui/TextButton';
import { useLocale } from '@/hooks/app/useLocale';
import { useCity } from '@/hooks/cities/useCities';
import { type SearchCriteria, useMerchantSearch, useSearchOrigin } from '@/hooks/search/useSearch';
import { FilterBar } from './FilterBar';
import { ResultMap } from './ResultMap';
import { SearchSuggestions } from './SearchSuggestions';
import { useNoMatchState } from './useNoMatchState';
import { useQueryEditor } from './useQueryEditor';

interface SearchScreenProps {
  categoryId?: CategoryId;
  initialView?: 'list' | 'map';
}

function CitySearch({ categoryId, initialView = 'list' }: SearchScreenProps) {
  const { t } = useTranslation();
  const [isMapView, setIsMapView] = useState(initialView === 'map');
  const [criteria, setCriteria] = useState<SearchCriteria>({ categoryId });
  const updateCriteria = (changes: SearchCriteria) => setCriteria((current) => ({ ...current, ...changes }));
  const { draftQuery, inputKey, editQuery, submitQuery, stopEditing } = useQueryEditor((query) =>
    updateCriteria({ query }),
  );
  const results = useMerchantSearch(criteria);
  const noMatchState = useNoMatchState({ criteria, onChange: updateCriteria });
  const { isCityCenter } = useSearchOrigin(criteria);
  const { query = '', pickedOrigin } = criteria;
  const isEditing = draftQuery !== null;

  return (
    <>
      <View className="gap-2.5 px-4 py-2">
        <View className="flex-row items-center gap-2">
          <View className="flex-1">
            <SearchInput
              key={inputKey}
              label={t('search.label')}
              placeholder={t(categoryId ? 'search.categoryPlaceholder' : 'search.placeholder')}
              defaultValue={query}
              onFocus={() => editQuery(draftQuery ?? query)}
              onChangeText={editQuery}
              onSubmit={submitQuery}
            />
          </View>
          {isEditing ? (
            <TextButton tone="foreground" label={t('search.cancel')} onPress={stopEditing} />
          ) : (
            <IconButton
              variant="primary"
              icon={isMapView ? List : MapIcon}
              label={t(isMapView ? 'search.showList' : 'search.showMap')}
              onPress={() => setIsMapView(!isMapView)}
            />
          )}
        </View>
        {!isEditing && <FilterBar criteria={criteria} onChange={updateCriteria} hasSort={!isMapView} />}
      </View>
      {isEditing && <SearchSuggestions query={draftQuery} criteria={criteria} onSelect={submitQuery} />}
      {isMapView && !isEditing && (
        // A new keyword or origin resets the camera. A filter keeps it where the user moved it.
        <ResultMap
          key={JSON.stringify([query, pickedOrigin])}
          criteria={criteria}
          results={results}
          noMatchState={noMatchState}
        />
      )}
      {!isMapView && !isEditing && (
        <PagedList
          key={JSON.stringify(criteria)}
          query={results}
          header={isCityCenter && <OriginNotice />}
          renderItem={(merchant) => <MerchantCard merchant={merchant} />}
          empty={noMatchState}
        />
      )}
    </>
  );
}

export function SearchScreen(props: SearchScreenProps) {
  const locale = useLocale();
  const city = useCity();
  return (
    <ScreenFrame title={props.categoryId && CATEGORY_NAMES[props.categoryId][locale]}>
      {/* Spend ranges and positions belong to one city. */}
      <CitySearch key={`${city.id}:${props.categoryId}`} {...props} />
    </ScreenFrame>
  );
}
