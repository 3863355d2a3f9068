import { View } from 'react-native';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useLocale } from '@/hooks/app/useLocale';
import { useTheme } from '@/hooks/app/useTheme';
import type { DateTimePickerProps } from '@/services/dateTimePicker';
import { useDeviceServices } from '@/services/deviceServices';
import { Text } from './Text';

export type DateTimeInputProps = Omit<DateTimePickerProps, 'locale' | 'colorScheme' | 'children'>;

/** The platform's date or time picker, shown as a small button. */
export function DateTimeInput(props: DateTimeInputProps) {
  const { DateTimePicker } = useDeviceServices();
  const { formatDate } = useFormatters();
  const { colorScheme } = useTheme();
  const locale = useLocale();
  return (
    <DateTimePicker {...props} locale={locale} colorScheme={colorScheme}>
      <View className="min-h-11 justify-center rounded-xl bg-surface-muted px-3.5">
        <Text weight="medium">{props.mode === 'date' ? formatDate(props.value) : props.value}</Text>
      </View>
    </DateTimePicker>
  );
}
