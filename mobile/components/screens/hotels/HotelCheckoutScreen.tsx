import { getCancellationDeadline, hotelGuestSchema, type NightRange, type Stay } from '@tandian/contracts';
import { useTranslation } from 'react-i18next';
import { NotFoundScreen } from '@/components/app/NotFoundScreen';
import { Checkout } from '@/components/checkout/Checkout';
import { RefundDeadlineNotice } from '@/components/checkout/RefundDeadlineNotice';
import { RoomSummary } from '@/components/hotel/RoomSummary';
import { Card } from '@/components/ui/Card';
import { TextField } from '@/components/ui/form/TextField';
import { PendingScreen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useSchemaForm } from '@/hooks/app/useSchemaForm';
import { useRoomOffers } from '@/hooks/hotels/useHotels';
import { joinDetails } from '@/utils/joinDetails';

interface HotelCheckoutScreenProps extends NightRange {
  merchantId: string;
  roomTypeId: string;
  /** Makes it an hourly stay on the date of `checkIn`. */
  arrivalTime?: string;
}

export function HotelCheckoutScreen({
  merchantId,
  roomTypeId,
  checkIn,
  checkOut,
  arrivalTime,
}: HotelCheckoutScreenProps) {
  const { t } = useTranslation();
  const { formatDate, getMerchantName } = useFormatters();
  const query = useRoomOffers(merchantId, { checkIn, checkOut });
  const form = useSchemaForm(hotelGuestSchema, { name: '', phone: '' });
  if (!query.data) {
    return <PendingScreen title={t('checkout.title')} query={query} />;
  }
  const { merchant, offers } = query.data;
  const offer = offers.find(({ id }) => id === roomTypeId);
  if (!offer) {
    return <NotFoundScreen />;
  }

  const stay: Stay = arrivalTime ? { kind: 'hourly', checkIn, arrivalTime } : { kind: 'nightly', checkIn, checkOut };
  const selection = { type: 'hotel' as const, roomTypeId, stay };
  const periodText = arrivalTime
    ? joinDetails(
        `${formatDate(checkIn)} ${arrivalTime}`,
        offer.hourly && t('hotels.hourCount', { count: offer.hourly.durationHours }),
      )
    : joinDetails(
        `${formatDate(checkIn)} – ${formatDate(checkOut)}`,
        t('hotels.nightCount', { count: offer.nightly.nights.length }),
      );
  return (
    <Checkout
      selection={selection}
      footnote={t('hotels.checkInNote')}
      completeSelection={(submitSelection) =>
        void form.handleSubmit((guest) => submitSelection({ ...selection, guest }))()
      }
    >
      <Card>
        <RoomSummary room={offer}>
          <Text variant="caption">{getMerchantName(merchant)}</Text>
        </RoomSummary>
        <Text weight="medium">{periodText}</Text>
      </Card>
      <RefundDeadlineNotice deadline={getCancellationDeadline(stay, merchant.timeZone)} timeZone={merchant.timeZone} />
      <TextField
        control={form.control}
        name="name"
        label={t('hotels.guestName')}
        placeholder={t('hotels.guestNamePlaceholder')}
        autoComplete="name"
      />
      <TextField
        control={form.control}
        name="phone"
        label={t('hotels.guestPhone')}
        keyboardType="phone-pad"
        autoComplete="tel"
      />
    </Checkout>
  );
}
