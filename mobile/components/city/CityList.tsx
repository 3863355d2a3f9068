import type { City } from '@tandian/contracts';
import Check from 'lucide-react-native/icons/check';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, SectionList, View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { Heading } from '@/components/ui/Heading';
import { Icon } from '@/components/ui/Icon';
import { QueryFallback } from '@/components/ui/QueryView';
import { ROW_CLASSES } from '@/components/ui/Row';
import { useBottomInset } from '@/components/ui/ScreenFrame';
import { SearchInput } from '@/components/ui/SearchInput';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/hooks/app/useLocale';
import { useCities, useCitySearch } from '@/hooks/cities/useCities';

const NO_CITIES: City[] = [];

/** Countries keep the order of their first city. */
function groupByCountry(cities: City[]): { key: string; firstCity: City; data: City[] }[] {
  const groups = new Map<string, { key: string; firstCity: City; data: City[] }>();
  for (const city of cities) {
    const group = groups.get(city.countryCode) ?? { key: city.countryCode, firstCity: city, data: [] };
    group.data.push(city);
    groups.set(city.countryCode, group);
  }
  return [...groups.values()];
}

interface CityListProps {
  selectedCityId?: number;
  header?: ReactElement;
  onSelect: (city: City) => void;
}

export function CityList({ selectedCityId, header, onSelect }: CityListProps) {
  const { t } = useTranslation();
  const isEnglish = useLocale() === 'en';
  const bottomInset = useBottomInset();
  const [searchText, setSearchText] = useState('');
  const query = useCities();
  const cities = useCitySearch(query.data?.items ?? NO_CITIES, searchText);
  return (
    <>
      <View className="px-4 py-2">
        <SearchInput label={t('cities.search')} onChangeText={setSearchText} />
      </View>
      <SectionList
        sections={groupByCountry(cities)}
        keyExtractor={(city) => String(city.id)}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        initialNumToRender={16}
        contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: bottomInset + 16 }}
        ListHeaderComponent={header}
        ListEmptyComponent={
          query.data ? (
            <EmptyState icon={MapPinOff} title={t('cities.noMatch')} message={t('cities.noMatchHint')} />
          ) : (
            <QueryFallback query={query} />
          )
        }
        renderSectionHeader={({ section: { firstCity } }) => (
          <Heading className="bg-background pb-2 pt-4">
            {isEnglish ? firstCity.countryName : firstCity.countryNameZh}
          </Heading>
        )}
        renderItem={({ item: city }) => (
          <Pressable role="button" onPress={() => onSelect(city)} className={`${ROW_CLASSES} active:opacity-60`}>
            <Text weight="medium">{isEnglish ? city.name : city.nameZh}</Text>
            <Text variant="caption" className="flex-1">
              {isEnglish ? city.nameZh : city.name}
            </Text>
            {city.id === selectedCityId && <Icon icon={Check} />}
          </Pressable>
        )}
      />
    </>
  );
}
