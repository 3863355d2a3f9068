import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { Chip } from '@/components/ui/Chip';
import type { Option } from '@/components/ui/ChipGroup';
import { OptionSheet } from '@/components/ui/OptionSheet';

interface FilterChipProps<Value> {
  title: string;
  /** The chip's text while the first option, the default, is selected. */
  defaultLabel?: string;
  options: Option<Value>[];
  value: Value;
  onSelect: (value: Value) => void;
}

export function FilterChip<Value>({ title, defaultLabel = title, options, value, onSelect }: FilterChipProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const activeOption = options.slice(1).find((option) => option.value === value);
  return (
    <>
      <Chip
        label={activeOption?.label ?? defaultLabel}
        isSelected={activeOption !== undefined}
        trailingIcon={ChevronDown}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={title}
          options={options}
          value={value}
          onSelect={onSelect}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
