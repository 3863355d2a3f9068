import { type OpeningHours, WEEKDAY_NAMES } from '@tandian/contracts';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useLocale } from '@/hooks/app/useLocale';
import { DateTimeInput } from './DateTimeInput';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { RowGroup } from './RowGroup';
import { Text } from './Text';

type Interval = OpeningHours['weekly'][number][number];

interface InputProps<Value> {
  value: Value;
  onChange: (value: Value) => void;
}

export const DEFAULT_INTERVAL: Interval = { open: '09:00', close: '17:00' };
const MAX_INTERVAL_COUNT = 6;
const MAX_CLOSED_DATE_COUNT = 100;

function WeekdayRow({ day, value: intervals, onChange }: InputProps<Interval[]> & { day: string }) {
  const { t } = useTranslation();

  function updateInterval(updatedIndex: number, change: Partial<Interval>) {
    onChange(intervals.map((interval, index) => (index === updatedIndex ? { ...interval, ...change } : interval)));
  }

  return (
    <View className="flex-row items-start border-t border-border py-2">
      <Text weight="medium" className="min-w-10 py-[11px]">
        {day}
      </Text>
      <View className="flex-1 gap-2">
        {intervals.length === 0 && (
          <Text tone="foreground-muted" className="px-3.5 py-[11px]">
            {t('hoursInput.closed')}
          </Text>
        )}
        {intervals.map((interval, index) => (
          <View key={index} className="flex-row flex-wrap items-center gap-1">
            <DateTimeInput
              mode="time"
              label={t('hoursInput.opens', { day })}
              value={interval.open}
              onChange={(open) => updateInterval(index, { open })}
            />
            <DateTimeInput
              mode="time"
              label={t('hoursInput.closes', { day })}
              value={interval.close}
              onChange={(close) => updateInterval(index, { close })}
            />
            <IconButton
              icon={X}
              variant="plain"
              label={t('hoursInput.remove', { label: `${day} ${interval.open}` })}
              onPress={() => onChange(intervals.filter((_interval, otherIndex) => otherIndex !== index))}
            />
          </View>
        ))}
      </View>
      <IconButton
        icon={Plus}
        variant="plain"
        label={t('hoursInput.addHours', { day })}
        isDisabled={intervals.length >= MAX_INTERVAL_COUNT}
        onPress={() => onChange([...intervals, DEFAULT_INTERVAL])}
      />
    </View>
  );
}

function ClosedDatesInput({ today, value, onChange }: InputProps<string[]> & { today: string }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const [newDate, setNewDate] = useState(today);
  const dates = value.filter((date) => date >= today);
  return (
    <RowGroup>
      <Row
        title={t('hoursInput.newClosedDate')}
        trailing={
          <View className="flex-row items-center gap-1 py-2">
            <DateTimeInput
              mode="date"
              label={t('hoursInput.newClosedDate')}
              value={newDate}
              minimumDate={today}
              onChange={setNewDate}
            />
            <IconButton
              icon={Plus}
              variant="plain"
              label={t('hoursInput.addClosedDate')}
              isDisabled={dates.includes(newDate) || dates.length >= MAX_CLOSED_DATE_COUNT}
              onPress={() => onChange([...dates, newDate].sort())}
            />
          </View>
        }
      />
      {dates.map((date) => (
        <Row
          key={date}
          title={formatDate(date)}
          value={t('hoursInput.closed')}
          trailing={
            <IconButton
              icon={X}
              variant="plain"
              label={t('hoursInput.remove', { label: formatDate(date) })}
              onPress={() => onChange(dates.filter((otherDate) => otherDate !== date))}
            />
          }
        />
      ))}
    </RowGroup>
  );
}

/** Edits the weekly intervals, and the closed dates from the local date `today`. */
export function OpeningHoursInput({ today, value, onChange }: InputProps<OpeningHours> & { today: string }) {
  const weekdayNames = WEEKDAY_NAMES[useLocale()];

  function updateWeekday(weekdayIndex: number, newIntervals: Interval[]) {
    onChange({
      ...value,
      weekly: value.weekly.map((intervals, index) => (index === weekdayIndex ? newIntervals : intervals)),
    });
  }

  return (
    <>
      <RowGroup>
        {weekdayNames.map((day, index) => (
          <WeekdayRow
            key={day}
            day={day}
            value={value.weekly[index] ?? []}
            onChange={(intervals) => updateWeekday(index, intervals)}
          />
        ))}
      </RowGroup>
      <ClosedDatesInput
        today={today}
        value={value.closedDates}
        onChange={(closedDates) => onChange({ ...value, closedDates })}
      />
    </>
  );
}
