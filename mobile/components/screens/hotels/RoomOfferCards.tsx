import type { RoomOffer } from '@tandian/contracts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RoomSummary } from '@/components/hotel/RoomSummary';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { Price } from '@/components/ui/Price';
import { Text } from '@/components/ui/Text';

const LOW_AVAILABILITY_COUNT = 3;

interface OfferCardProps {
  offer: RoomOffer;
  currency: string;
  /** Only an hourly stay has an `arrivalTime`. */
  onBook: (arrivalTime?: string) => void;
}

interface BookingRowProps {
  total: number;
  currency: string;
  caption: string;
  isAvailable: boolean;
  onPress: () => void;
}

function BookingRow({ total, currency, caption, isAvailable, onPress }: BookingRowProps) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1">
        <Price amount={total} currency={currency} variant="section" />
        <Text variant="caption">{caption}</Text>
      </View>
      <Button
        size="small"
        className="min-w-24"
        label={t(isAvailable ? 'hotels.book' : 'hotels.unavailable')}
        isDisabled={!isAvailable}
        needsNetwork
        onPress={onPress}
      />
    </View>
  );
}

export function NightlyOfferCard({ offer, currency, onBook }: OfferCardProps) {
  const { t } = useTranslation();
  const { total, nights, availableCount } = offer.nightly;
  return (
    <Card className="p-3">
      <RoomSummary room={offer}>
        {availableCount > 0 && (
          <Badge
            tone={availableCount > LOW_AVAILABILITY_COUNT ? 'success' : 'warning'}
            label={t('hotels.roomsLeft', { count: availableCount })}
          />
        )}
      </RoomSummary>
      <BookingRow
        total={total}
        currency={currency}
        caption={t('hotels.totalForNights', { count: nights.length })}
        isAvailable={availableCount > 0}
        onPress={() => onBook()}
      />
    </Card>
  );
}

export function HourlyOfferCard({ offer, currency, onBook }: OfferCardProps) {
  const { t } = useTranslation();
  const [isChoosing, setIsChoosing] = useState(false);
  if (!offer.hourly) {
    return null;
  }
  const { price, durationHours, slots } = offer.hourly;
  const options = slots.map(({ arrivalTime, departureTime }) => ({
    value: arrivalTime,
    label: `${arrivalTime} – ${departureTime}`,
  }));
  return (
    <Card className="p-3">
      <RoomSummary room={offer} />
      <BookingRow
        total={price}
        currency={currency}
        caption={t('hotels.hourCount', { count: durationHours })}
        isAvailable={slots.length > 0}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <OptionSheet
          title={t('hotels.chooseArrival')}
          options={options}
          onSelect={onBook}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </Card>
  );
}
