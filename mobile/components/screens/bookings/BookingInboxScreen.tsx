import { dateSchema, toLocalDate } from '@tandian/contracts';
import { router } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Settings from 'lucide-react-native/icons/settings';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StaffBookingCard } from '@/components/booking/StaffBookingCard';
import { PermissionNotice } from '@/components/notification/PermissionNotice';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { DateSelector } from '@/components/ui/DateSelector';
import { IconButton } from '@/components/ui/IconButton';
import { PagedList } from '@/components/ui/PagedList';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { useBookingsOnDate, usePendingBookings } from '@/hooks/bookings/useBookings';
import { useConsoleMerchant } from '@/hooks/console/useManagedMerchants';
import { getServerTime } from '@/http/serverClock';

/** Opens on the day list when the link has a valid `date`, and otherwise on the pending bookings. */
export function BookingInboxScreen({ date: dateParameter }: { date?: string }) {
  const { t } = useTranslation();
  const merchant = useConsoleMerchant();
  const today = toLocalDate(getServerTime(), merchant.timeZone);
  const linkedDate = dateSchema.safeParse(dateParameter).data;
  const [isInbox, setIsInbox] = useState(linkedDate === undefined);
  const [date, setDate] = useState(linkedDate ?? today);
  const pendingQuery = usePendingBookings(merchant.id);
  const dateQuery = useBookingsOnDate(merchant.id, date);

  const header = (
    <>
      <ChipGroup
        options={[
          { value: true, label: t('bookingConsole.inbox') },
          { value: false, label: t('bookingConsole.byDay') },
        ]}
        value={isInbox}
        onChange={setIsInbox}
      />
      {isInbox && <PermissionNotice />}
      {!isInbox && <DateSelector today={today} value={date} onChange={setDate} />}
    </>
  );

  return (
    <ScreenFrame
      title={t('bookingConsole.title')}
      headerRight={
        merchant.role === 'owner' && (
          <IconButton
            icon={Settings}
            label={t('bookingConsole.setup')}
            onPress={() => router.push(`/console/${merchant.id}/bookings/setup`)}
          />
        )
      }
    >
      <PagedList
        query={isInbox ? pendingQuery : dateQuery}
        header={header}
        renderItem={(booking) => <StaffBookingCard booking={booking} />}
        empty={{
          icon: CalendarCheck,
          title: t(isInbox ? 'bookingConsole.emptyInboxTitle' : 'bookingConsole.emptyDayTitle'),
          message: t(isInbox ? 'bookingConsole.emptyInboxMessage' : 'bookingConsole.emptyDayMessage'),
        }}
      />
    </ScreenFrame>
  );
}
