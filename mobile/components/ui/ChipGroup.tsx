import { View } from 'react-native';
import { Chip } from './Chip';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface ChipGroupProps<Value> {
  options: Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** A single choice among a few options. */
export function ChipGroup<Value>({ options, value, onChange }: ChipGroupProps<Value>) {
  return (
    <View role="radiogroup" className="flex-row flex-wrap gap-2">
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}
