import type { Booking, BookingPeriod } from '@tandian/contracts';
import { router } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BookingStatusBadge } from '@/components/booking/BookingStatusBadge';
import { LiveTickets } from '@/components/queue/LiveTickets';
import { Card } from '@/components/ui/Card';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { PagedList } from '@/components/ui/PagedList';
import { Photo } from '@/components/ui/Photo';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useOwnBookings } from '@/hooks/bookings/useBookings';
import { joinDetails } from '@/utils/joinDetails';

const PERIODS: BookingPeriod[] = ['upcoming', 'past'];

function BookingCard({
  booking: { id, merchant, status, slotStart, partySize, resource, patient },
}: {
  booking: Booking;
}) {
  const { t } = useTranslation();
  const { getMerchantName, formatDateTime } = useFormatters();
  return (
    <Card className="flex-row items-center p-3" onPress={() => router.push(`/bookings/${id}`)}>
      <Photo mediaId={merchant.coverMediaId} className="h-[72px] w-[72px]" />
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center justify-between gap-2">
          <Text variant="item" numberOfLines={1} className="shrink">
            {getMerchantName(merchant)}
          </Text>
          <BookingStatusBadge status={status} />
        </View>
        <Text>{formatDateTime(slotStart, merchant.timeZone)}</Text>
        <Text variant="caption">
          {joinDetails(patient?.name ?? t('bookings.people', { count: partySize }), resource?.name)}
        </Text>
      </View>
    </Card>
  );
}

export function OwnBookingsScreen() {
  const { t } = useTranslation();
  const [period, setPeriod] = useState<BookingPeriod>('upcoming');
  const query = useOwnBookings(period);
  return (
    <ScreenFrame title={t('bookings.title')}>
      <PagedList
        query={query}
        header={
          <>
            <ChipGroup
              options={PERIODS.map((value) => ({ value, label: t(`bookings.periods.${value}`) }))}
              value={period}
              onChange={setPeriod}
            />
            {period === 'upcoming' && <LiveTickets />}
          </>
        }
        renderItem={(booking) => <BookingCard booking={booking} />}
        empty={{
          icon: CalendarCheck,
          title: t(`bookings.emptyTitles.${period}`),
          message: t('bookings.emptyMessage'),
          action: { label: t('bookings.findPlace'), onPress: () => router.navigate('/search') },
        }}
      />
    </ScreenFrame>
  );
}
