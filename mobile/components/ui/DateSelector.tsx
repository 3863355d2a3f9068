import { addDays, getWeekdayIndex, WEEKDAY_NAMES } from '@tandian/contracts';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useLocale } from '@/hooks/app/useLocale';
import { DateTimeInput, type DateTimeInputProps } from './DateTimeInput';
import { FieldFrame } from './form/FieldFrame';
import { Text } from './Text';

type DateSelectorProps = Pick<DateTimeInputProps, 'value' | 'onChange' | 'minimumDate' | 'maximumDate'> & {
  today: string;
};

/** The seven days from `today`, and the platform's picker for any other date. */
export function DateSelector({ today, ...pickerProps }: DateSelectorProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const weekdayNames = WEEKDAY_NAMES[useLocale()];
  const { value, onChange, maximumDate } = pickerProps;
  const dates = Array.from({ length: 7 }, (_value, index) => addDays(today, index)).filter(
    (date) => !maximumDate || date <= maximumDate,
  );
  return (
    <View className="gap-2">
      <FieldFrame label={t('bookings.date')} isInline>
        <DateTimeInput {...pickerProps} mode="date" label={t('bookings.date')} />
      </FieldFrame>
      <View role="radiogroup" className="flex-row rounded-2xl border border-border bg-surface p-1">
        {dates.map((date) => {
          const isSelected = date === value;
          const weekdayName = date === today ? t('common.today') : weekdayNames[getWeekdayIndex(date)];
          return (
            <Pressable
              key={date}
              role="radio"
              aria-checked={isSelected}
              aria-label={`${weekdayName} ${formatDate(date)}`}
              onPress={() => onChange(date)}
              className={`flex-1 items-center rounded-xl py-2 active:opacity-70 ${isSelected ? 'bg-foreground' : 'bg-surface'}`}
            >
              <Text variant="micro" maxFontSizeMultiplier={1.2} tone={isSelected ? 'background' : 'foreground-muted'}>
                {weekdayName}
              </Text>
              <Text variant="item" tone={isSelected ? 'background' : 'foreground'}>
                {Number(date.slice(-2))}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}
