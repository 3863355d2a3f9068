import type { City } from '@tandian/contracts';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup, type Option } from '@/components/ui/ChipGroup';
import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { SearchInput } from '@/components/ui/SearchInput';
import { Sheet } from '@/components/ui/Sheet';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useCities, useCity, useCitySearch } from '@/hooks/cities/useCities';

const MATCH_COUNT = 5;

function CityMatches({ cities, onSelect }: { cities: City[]; onSelect: (city: City) => void }) {
  const { t } = useTranslation();
  const { getCityName } = useFormatters();
  const currentCity = useCity();
  const [searchText, setSearchText] = useState('');
  const matches = useCitySearch(cities, searchText);
  const suggestions = searchText ? matches : [currentCity, ...cities.filter(({ id }) => id !== currentCity.id)];
  return (
    <>
      <SearchInput label={t('cities.search')} onChangeText={setSearchText} />
      {suggestions.length === 0 && <Notice message={t('cities.noMatch')} />}
      <RowGroup>
        {suggestions.slice(0, MATCH_COUNT).map((city) => (
          <Row key={city.id} icon={MapPin} title={getCityName(city)} onPress={() => onSelect(city)} />
        ))}
      </RowGroup>
    </>
  );
}

interface CityChoiceSheetProps<Kind> {
  title: string;
  kindOptions: Option<Kind>[];
  initialKind: Kind;
  onSelect: (cityId: number, kind: Kind) => void;
  onClose: () => void;
}

/** Asks for the kind and the city of new editorial content. It does not change the chosen city. */
export function CityChoiceSheet<Kind>({
  title,
  kindOptions,
  initialKind,
  onSelect,
  onClose,
}: CityChoiceSheetProps<Kind>) {
  const cities = useCities();
  const [kind, setKind] = useState(initialKind);

  function handleSelect(city: City) {
    onClose();
    onSelect(city.id, kind);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <ChipGroup options={kindOptions} value={kind} onChange={setKind} />
      <QueryView query={cities}>{({ items }) => <CityMatches cities={items} onSelect={handleSelect} />}</QueryView>
    </Sheet>
  );
}
