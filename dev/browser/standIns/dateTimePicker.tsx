import { View } from 'react-native';
import type { DateTimePickerProps } from '@/services/dateTimePicker';

/** A transparent HTML input over the formatted value. */
export function BrowserDateTimePicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  label,
  onChange,
  children,
}: DateTimePickerProps) {
  return (
    <View>
      {children}
      <input
        type={mode}
        aria-label={label}
        value={value}
        min={minimumDate}
        max={maximumDate}
        onClick={(event) => event.currentTarget.showPicker()}
        onChange={(event) => event.target.value && onChange(event.target.value)}
        style={{ position: 'absolute', inset: 0, width: '100%', opacity: 0 }}
      />
    </View>
  );
}
