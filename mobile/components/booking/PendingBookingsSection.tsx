import { router } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { Section } from '@/components/ui/Section';
import { usePendingBookings } from '@/hooks/bookings/useBookings';
import { useConsoleMerchant } from '@/hooks/console/useManagedMerchants';
import { StaffBookingCard } from './StaffBookingCard';

/** The oldest pending booking. Answering it shows the next. */
export function PendingBookingsSection() {
  const { t } = useTranslation();
  const merchantId = useConsoleMerchant().id;
  const query = usePendingBookings(merchantId);
  const loadedCount = query.data?.length ?? 0;
  const label =
    loadedCount > 0
      ? t('bookingConsole.pendingCount', { pendingCount: query.hasNextPage ? `${loadedCount}+` : loadedCount })
      : t('common.seeAll');
  return (
    <Section
      title={t('bookingConsole.title')}
      action={{ label, onPress: () => router.push(`/console/${merchantId}/bookings`) }}
    >
      <QueryView query={query}>
        {([booking]) =>
          booking ? (
            <StaffBookingCard key={booking.id} booking={booking} />
          ) : (
            <Notice icon={CalendarCheck} message={t('bookingConsole.emptyInboxTitle')} />
          )
        }
      </QueryView>
    </Section>
  );
}
