import type { Option } from './ChipGroup';
import { RadioRow } from './RadioRow';
import { RowGroup } from './RowGroup';
import { Sheet } from './Sheet';

interface OptionSheetProps<Value> {
  title: string;
  options: Option<Value>[];
  value?: Value;
  onSelect: (value: Value) => void;
  onClose: () => void;
}

export function OptionSheet<Value>({ title, options, value, onSelect, onClose }: OptionSheetProps<Value>) {
  function selectOption(option: Option<Value>) {
    onClose();
    onSelect(option.value);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <RowGroup>
        {options.map((option) => (
          <RadioRow
            key={option.label}
            title={option.label}
            isSelected={option.value === value}
            onPress={() => selectOption(option)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
