import type { LucideIcon } from 'lucide-react-native';
import { useState } from 'react';
import type { Option } from './ChipGroup';
import { OptionSheet } from './OptionSheet';
import { Row } from './Row';

interface OptionRowProps<Value> {
  title: string;
  icon?: LucideIcon;
  options: Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** A row that shows the current choice and opens a sheet to change it. */
export function OptionRow<Value>({ title, icon, options, value, onChange }: OptionRowProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Row
        title={title}
        icon={icon}
        value={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={title}
          options={options}
          value={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
