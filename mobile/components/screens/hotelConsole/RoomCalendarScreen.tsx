import {
  addDays,
  getWeekdayIndex,
  MAX_STAY_NIGHTS,
  type RoomNight,
  STAY_HORIZON_DAYS,
  toLocalDate,
  WEEKDAY_NAMES,
} from '@tandian/contracts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DateTimeInput } from '@/components/ui/DateTimeInput';
import { FieldFrame } from '@/components/ui/form/FieldFrame';
import { QueryView } from '@/components/ui/QueryView';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useLocale } from '@/hooks/app/useLocale';
import { useConsoleMerchant } from '@/hooks/console/useManagedMerchants';
import { useRoomNights, useRoomTypes } from '@/hooks/hotels/useHotels';
import { getServerTime } from '@/http/serverClock';
import { joinDetails } from '@/utils/joinDetails';
import { OverrideSheet } from './OverrideSheet';

export function RoomCalendarScreen({ roomTypeId }: { roomTypeId: string }) {
  const { t } = useTranslation();
  const { formatDate, formatPrice } = useFormatters();
  const weekdayNames = WEEKDAY_NAMES[useLocale()];
  const { id: merchantId, currency, timeZone } = useConsoleMerchant();
  const today = toLocalDate(getServerTime(), timeZone);
  const [firstDate, setFirstDate] = useState(today);
  const [editedNight, setEditedNight] = useState<RoomNight>();
  const roomType = useRoomTypes(merchantId).data?.items.find(({ id }) => id === roomTypeId);
  const query = useRoomNights(merchantId, roomTypeId, {
    checkIn: firstDate,
    checkOut: addDays(firstDate, MAX_STAY_NIGHTS),
  });
  return (
    <Screen title={roomType?.name ?? t('hotelConsole.calendar')} query={query}>
      <FieldFrame label={t('hotelConsole.showFrom')} hint={t('hotelConsole.calendarHint')} isInline>
        <DateTimeInput
          mode="date"
          label={t('hotelConsole.showFrom')}
          value={firstDate}
          onChange={setFirstDate}
          minimumDate={today}
          maximumDate={addDays(today, STAY_HORIZON_DAYS)}
        />
      </FieldFrame>
      <QueryView query={query}>
        {({ items }) => (
          <RowGroup>
            {items.map((night) => (
              <Row
                key={night.date}
                title={joinDetails(formatDate(night.date), weekdayNames[getWeekdayIndex(night.date)])}
                subtitle={joinDetails(
                  t('hotelConsole.bookedCount', { bookedCount: night.bookedCount, roomCount: night.roomCount }),
                  night.isOverridden && t('hotelConsole.overridden'),
                )}
                trailing={
                  <Text weight="semibold" tone={night.isOverridden ? 'accent' : 'foreground'}>
                    {formatPrice(night.price, currency)}
                  </Text>
                }
                onPress={() => setEditedNight(night)}
              />
            ))}
          </RowGroup>
        )}
      </QueryView>
      {editedNight && (
        <OverrideSheet roomTypeId={roomTypeId} night={editedNight} onClose={() => setEditedNight(undefined)} />
      )}
    </Screen>
  );
}
