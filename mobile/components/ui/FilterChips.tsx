import { ChipGroup, type Option } from './ChipGroup';
import { HorizontalScroll } from './HorizontalScroll';

interface FilterChipsProps<Value> {
  /** The label of the first chip, which selects `undefined`. */
  allLabel: string;
  options: Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

/** An optional single choice, in one row that scrolls sideways. */
export function FilterChips<Value>({ allLabel, options, value, onChange }: FilterChipsProps<Value>) {
  return (
    <HorizontalScroll>
      <ChipGroup<Value | undefined>
        options={[{ value: undefined, label: allLabel }, ...options]}
        value={value}
        onChange={onChange}
      />
    </HorizontalScroll>
  );
}
