import { type Booking, differsFromDeviceTime, formatTime, hasPassed } from '@tandian/contracts';
import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { BookingStatusBadge } from '@/components/booking/BookingStatusBadge';
import { MerchantRow } from '@/components/merchant/MerchantRow';
import { PermissionNotice } from '@/components/notification/PermissionNotice';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { Heading } from '@/components/ui/Heading';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { PendingScreen, Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useCancelOwnBooking, useOwnBooking } from '@/hooks/bookings/useBookings';
import { getServerTime } from '@/http/serverClock';
import { joinDetails } from '@/utils/joinDetails';

function BookingDetails({ booking: { resource, patient, partySize, note, cancellationReason } }: { booking: Booking }) {
  const { t } = useTranslation();
  return (
    <RowGroup>
      {cancellationReason ? <Row title={t('bookings.reason')} subtitle={cancellationReason} /> : null}
      {resource?.department ? <Row title={t('bookings.department')} value={resource.department} /> : null}
      {resource && <Row title={t(patient ? 'bookings.doctor' : 'bookings.resource')} value={resource.name} />}
      {patient ? (
        <>
          <Row title={t('bookings.patientName')} value={patient.name} />
          <Row title={t('bookings.patientPhone')} value={patient.phone} />
        </>
      ) : (
        <Row title={t('bookings.partySize')} value={t('bookings.people', { count: partySize })} />
      )}
      {note ? <Row title={t('bookings.note')} subtitle={note} /> : null}
    </RowGroup>
  );
}

export function BookingScreen({ bookingId }: { bookingId: string }) {
  const { t } = useTranslation();
  const { formatDay, formatLocalTime } = useFormatters();
  const query = useOwnBooking(bookingId);
  const cancelBooking = useCancelOwnBooking();
  if (!query.data) {
    return <PendingScreen title={t('bookings.detailTitle')} query={query} />;
  }
  const { merchant, status, slotStart, confirmBy } = query.data;
  const isUpcoming = (status === 'pending' || status === 'confirmed') && !hasPassed(slotStart, getServerTime());
  const footer = isUpcoming ? (
    <ConfirmButton
      label={t('bookings.cancel')}
      variant="secondary"
      needsNetwork
      isLoading={cancelBooking.isPending}
      confirmation={{
        title: t('bookings.cancelTitle'),
        message: t('bookings.cancelMessage'),
        confirmLabel: t('bookings.confirmCancel'),
      }}
      onPress={() => cancelBooking.mutate({ params: { bookingId } })}
    />
  ) : (
    <Button label={t('bookings.bookAgain')} onPress={() => router.push(`/merchants/${merchant.id}/book`)} />
  );

  return (
    <Screen title={t('bookings.detailTitle')} query={query} footer={footer}>
      <Heading variant="title" accent={t(`bookings.statusAccents.${status}`)}>
        {t(`bookings.statusHeadings.${status}`)}
      </Heading>
      <Card className="items-center gap-1 py-6">
        <Text tone="foreground-muted">
          {joinDetails(
            formatDay(slotStart, merchant.timeZone),
            differsFromDeviceTime(slotStart, merchant.timeZone) && t('bookings.localTime'),
          )}
        </Text>
        <Text variant="display">{formatTime(slotStart, merchant.timeZone)}</Text>
        <BookingStatusBadge status={status} />
      </Card>
      {status === 'pending' && (
        <Notice
          icon={Clock}
          message={t('bookings.pendingHint', { time: formatLocalTime(confirmBy, merchant.timeZone) })}
        />
      )}
      {isUpcoming && <PermissionNotice />}
      <BookingDetails booking={query.data} />
      <RowGroup>
        <MerchantRow merchant={merchant} />
      </RowGroup>
    </Screen>
  );
}
