import SystemPicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import moment from 'moment';
import type { ComponentType, ReactNode } from 'react';
import { Platform, Pressable } from 'react-native';
import type { ColorScheme } from '@/constants/theme';

const VALUE_FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' };

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  /** A wall-clock value with no time zone: `YYYY-MM-DD` or `HH:mm`. */
  value: string;
  minimumDate?: string;
  maximumDate?: string;
  onChange: (value: string) => void;
  label: string;
  locale: string;
  colorScheme: ColorScheme;
  /** The formatted value, for a platform whose picker does not display one. */
  children: ReactNode;
}

export type DateTimePicker = ComponentType<DateTimePickerProps>;

export function NativeDateTimePicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  onChange,
  label,
  locale,
  colorScheme,
  children,
}: DateTimePickerProps) {
  const pickerProps = {
    mode,
    value: moment(value, VALUE_FORMATS[mode]).toDate(),
    minimumDate: minimumDate ? moment(minimumDate).toDate() : undefined,
    maximumDate: maximumDate ? moment(maximumDate).toDate() : undefined,
    onValueChange: (_event: unknown, date: Date) => onChange(moment(date).format(VALUE_FORMATS[mode])),
  };
  if (Platform.OS === 'ios') {
    return (
      <SystemPicker
        {...pickerProps}
        display="compact"
        locale={locale}
        themeVariant={colorScheme}
        accessibilityLabel={label}
      />
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => DateTimePickerAndroid.open({ ...pickerProps, is24Hour: true })}
    >
      {children}
    </Pressable>
  );
}
