import { type Booking, formatTime, hasPassed } from '@tandian/contracts';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useCountdown, useServerTime } from '@/hooks/app/useServerTime';
import { useDecideBooking } from '@/hooks/bookings/useBookings';
import { joinDetails } from '@/utils/joinDetails';
import { BookingStatusBadge } from './BookingStatusBadge';
import { CancelBookingButton } from './CancelBookingButton';

const CLOCK_INTERVAL_MS = 30_000;

function TimeLeftBadge({ deadline }: { deadline: string }) {
  const { t } = useTranslation();
  const minutes = Math.ceil(useCountdown(deadline).secondsLeft / 60);
  return <Badge tone="accent" label={t('bookingConsole.minutesLeft', { minutes })} />;
}

function BookingActions({ booking }: { booking: Booking }) {
  const { t } = useTranslation();
  const now = useServerTime(CLOCK_INTERVAL_MS);
  const decideBooking = useDecideBooking();

  function buildButtonProps(status: 'confirmed' | 'declined' | 'no_show'): ButtonProps {
    return {
      label: t(`bookingConsole.actions.${status}`),
      size: 'small',
      className: 'flex-1',
      needsNetwork: true,
      isLoading: decideBooking.isPending && decideBooking.variables.body.status === status,
      onPress: () =>
        decideBooking.mutate({ params: { merchantId: booking.merchantId, bookingId: booking.id }, body: { status } }),
    };
  }

  if (booking.status === 'pending') {
    return (
      <View className="flex-row gap-2">
        <ConfirmButton
          {...buildButtonProps('declined')}
          variant="secondary"
          confirmation={t('bookingConsole.declineConfirmation', { returnObjects: true })}
        />
        <Button {...buildButtonProps('confirmed')} />
      </View>
    );
  }
  return (
    <View className="flex-row gap-2">
      <CancelBookingButton booking={booking} />
      {hasPassed(booking.slotStart, now) && (
        <ConfirmButton
          {...buildButtonProps('no_show')}
          variant="secondary"
          confirmation={t('bookingConsole.noShowConfirmation', { returnObjects: true })}
        />
      )}
    </View>
  );
}

export function StaffBookingCard({ booking }: { booking: Booking }) {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const { status, slotStart, resource, patient, note, cancellationReason } = booking;
  const { timeZone } = booking.merchant;
  return (
    <Card>
      <View className="gap-1">
        <View className="flex-row items-start justify-between gap-2">
          <Text variant="item" className="shrink">
            {joinDetails(
              `${formatDay(slotStart, timeZone)} ${formatTime(slotStart, timeZone)}`,
              !patient && t('bookings.people', { count: booking.partySize }),
            )}
          </Text>
          {status === 'pending' ? (
            <TimeLeftBadge deadline={booking.confirmBy} />
          ) : (
            <BookingStatusBadge status={status} />
          )}
        </View>
        <Text variant="caption" selectable>
          {joinDetails(patient?.name ?? booking.nickname, patient?.phone, resource?.department, resource?.name)}
        </Text>
        {note ? <Text>{note}</Text> : null}
        {cancellationReason ? (
          <Text variant="caption">{joinDetails(t('bookings.reason'), cancellationReason)}</Text>
        ) : null}
      </View>
      {(status === 'pending' || status === 'confirmed') && <BookingActions booking={booking} />}
    </Card>
  );
}
