import { addDays, type BookingOptions, differsFromDeviceTime, formatTime, toLocalDate } from '@tandian/contracts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { DateSelector } from '@/components/ui/DateSelector';
import { FieldFrame } from '@/components/ui/form/FieldFrame';
import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { useBookingSlots } from '@/hooks/bookings/useBookings';
import { getServerTime } from '@/http/serverClock';

interface SlotPickerProps {
  options: BookingOptions;
  resourceId?: string;
  /** The start of the selected slot, or an empty string. */
  value: string;
  onChange: (slotStart: string) => void;
  hasError: boolean;
}

export function SlotPicker({
  options: { merchant, settings },
  resourceId,
  value,
  onChange,
  hasError,
}: SlotPickerProps) {
  const { t } = useTranslation();
  // Without a date, the server selects the first one that has an available slot.
  const [date, setDate] = useState<string>();
  const query = useBookingSlots(merchant.id, { date, resourceId });
  const now = getServerTime();
  const today = toLocalDate(now, merchant.timeZone);

  function selectDate(newDate: string | undefined) {
    setDate(newDate);
    onChange('');
  }

  return (
    <>
      <DateSelector
        today={today}
        value={date ?? query.data?.date ?? today}
        minimumDate={today}
        maximumDate={addDays(today, settings.horizonDays)}
        onChange={selectDate}
      />
      <FieldFrame
        label={t(differsFromDeviceTime(now, merchant.timeZone) ? 'bookings.localTime' : 'bookings.time')}
        error={hasError ? t('bookings.chooseTime') : undefined}
      >
        <QueryView query={query}>
          {({ items }) =>
            items.some((slot) => slot.isAvailable) ? (
              <View role="radiogroup" className="-m-1 flex-row flex-wrap">
                {items.map(({ start, isAvailable }) => (
                  <View key={start} className="w-1/4 p-1">
                    <Chip
                      role="radio"
                      label={formatTime(start, merchant.timeZone)}
                      isSelected={start === value}
                      isDisabled={!isAvailable}
                      onPress={() => onChange(start)}
                    />
                  </View>
                ))}
              </View>
            ) : (
              <Notice
                message={t(date ? 'bookings.noSlotsOnDate' : 'bookings.noSlots')}
                action={
                  date ? { label: t('bookings.firstAvailable'), onPress: () => selectDate(undefined) } : undefined
                }
              />
            )
          }
        </QueryView>
      </FieldFrame>
    </>
  );
}
