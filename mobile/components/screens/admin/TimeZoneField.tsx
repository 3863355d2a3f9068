import { isTimeZone } from '@tandian/contracts';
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

interface TimeZoneListProps {
  label: string;
  value: string;
  onSelect: (timeZone: string) => void;
}

/** Lists the zones of the existing cities, and any other zone whose full name is entered. */
function TimeZoneList({ label, value, onSelect }: TimeZoneListProps) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const cities = useCities().data?.items ?? [];
  const timeZones = isTimeZone(searchText)
    ? [searchText]
    : [...new Set(cities.map((city) => city.timeZone))]
        .filter((timeZone) => timeZone.toLowerCase().includes(searchText.toLowerCase()))
        .sort();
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
