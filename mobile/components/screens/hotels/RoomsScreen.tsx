import { addDays, MAX_STAY_NIGHTS, type Merchant, type Stay, STAY_HORIZON_DAYS, toLocalDate } from '@tandian/contracts';
import { router } from 'expo-router';
import BedDouble from 'lucide-react-native/icons/bed-double';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DateSelector } from '@/components/ui/DateSelector';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryFallback } from '@/components/ui/QueryView';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { PendingScreen, Screen } from '@/components/ui/Screen';
import { SegmentTabs } from '@/components/ui/SegmentTabs';
import { Stepper } from '@/components/ui/Stepper';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useRoomOffers } from '@/hooks/hotels/useHotels';
import { useMerchantPage } from '@/hooks/merchants/useMerchants';
import { getServerTime } from '@/http/serverClock';
import { HourlyOfferCard, NightlyOfferCard } from './RoomOfferCards';

const STAY_KINDS: Stay['kind'][] = ['nightly', 'hourly'];

function RoomPicker({ merchant }: { merchant: Merchant }) {
  const { t } = useTranslation();
  const { formatDate, getMerchantName } = useFormatters();
  const today = toLocalDate(getServerTime(), merchant.timeZone);
  const [kind, setKind] = useState<Stay['kind']>('nightly');
  const [checkIn, setCheckIn] = useState(today);
  const [nightCount, setNightCount] = useState(1);
  const checkOut = addDays(checkIn, nightCount);
  const query = useRoomOffers(merchant.id, { checkIn, checkOut });
  const isNightly = kind === 'nightly';
  const offers = query.data?.offers.filter((offer) => isNightly || offer.hourly);
  const OfferCard = isNightly ? NightlyOfferCard : HourlyOfferCard;

  function openCheckout(roomTypeId: string, arrivalTime?: string) {
    router.push({
      pathname: `/merchants/${merchant.id}/rooms/checkout`,
      params: { roomTypeId, checkIn, checkOut, arrivalTime },
    });
  }

  return (
    <Screen title={getMerchantName(merchant)} query={query}>
      <View className="-mx-4">
        <SegmentTabs
          options={STAY_KINDS.map((value) => ({ value, label: t(`hotels.kinds.${value}`) }))}
          value={kind}
          onChange={setKind}
        />
      </View>
      <DateSelector
        today={today}
        value={checkIn}
        onChange={setCheckIn}
        minimumDate={today}
        maximumDate={addDays(today, STAY_HORIZON_DAYS)}
      />
      {isNightly && (
        <RowGroup>
          <Row
            title={t('hotels.nights')}
            subtitle={`${formatDate(checkIn)} – ${formatDate(checkOut)}`}
            trailing={
              <Stepper
                label={t('hotels.nights')}
                value={nightCount}
                min={1}
                max={MAX_STAY_NIGHTS}
                onChange={setNightCount}
              />
            }
          />
        </RowGroup>
      )}
      {!offers && <QueryFallback query={query} />}
      {offers?.map((offer) => (
        <OfferCard
          key={offer.id}
          offer={offer}
          currency={merchant.currency}
          onBook={(arrivalTime) => openCheckout(offer.id, arrivalTime)}
        />
      ))}
      {offers?.length === 0 && (
        <EmptyState
          icon={BedDouble}
          title={t(`hotels.empty.${kind}`)}
          action={{ label: t('hotels.findOther'), onPress: () => router.push('/categories/hotel') }}
        />
      )}
    </Screen>
  );
}

export function RoomsScreen({ merchantId }: { merchantId: string }) {
  const query = useMerchantPage(merchantId);
  return query.data ? <RoomPicker merchant={query.data} /> : <PendingScreen query={query} />;
}
