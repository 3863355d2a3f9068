import { listTimeZones } from '@tandian/contracts';
import { useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { FieldProps } from '@/components/ui/form/FieldFrame';
import { RadioRow } from '@/components/ui/RadioRow';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { SearchInput } from '@/components/ui/SearchInput';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useCities } from '@/hooks/cities/useCities';

const MAX_RESULT_COUNT = 20;

interface TimeZoneListProps {
  label: string;
  value: string;
  onSelect: (timeZone: string) => void;
}

/** Lists the zones of the existing cities. A search covers every zone. */
function TimeZoneList({ label, value, onSelect }: TimeZoneListProps) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const cities = useCities().data?.items ?? [];
  const timeZones = searchText
    ? listTimeZones()
        .filter((timeZone) => timeZone.toLowerCase().includes(searchText.toLowerCase()))
        .slice(0, MAX_RESULT_COUNT)
    : [...new Set(cities.map((city) => city.timeZone))].sort();
  return (
    <>
      <SearchInput label={label} onChangeText={(text) => setSearchText(text.trim().replaceAll(' ', '_'))} />
      <Text variant="caption">{t('admin.city.timeZoneHint')}</Text>
      <RowGroup>
        {timeZones.map((timeZone) => (
          <RadioRow
            key={timeZone}
            title={timeZone}
            isSelected={timeZone === value}
            onPress={() => onSelect(timeZone)}
          />
        ))}
      </RowGroup>
    </>
  );
}

export function TimeZoneField<Values extends FieldValues, Output>({
  control,
  name,
  label,
}: FieldProps<Values, Output>) {
  const { field } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);

  function selectTimeZone(timeZone: string) {
    setIsOpen(false);
    field.onChange(timeZone);
  }

  return (
    <>
      <RowGroup>
        <Row title={label} value={field.value} onPress={() => setIsOpen(true)} />
      </RowGroup>
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <TimeZoneList label={label} value={field.value} onSelect={selectTimeZone} />
        </Sheet>
      )}
    </>
  );
}
