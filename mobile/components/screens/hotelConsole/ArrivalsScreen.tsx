import { type Arrival, toLocalDate } from '@tandian/contracts';
import { router } from 'expo-router';
import ConciergeBell from 'lucide-react-native/icons/concierge-bell';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDateLocalizer } from '@/components/order/useDateLocalizer';
import { Badge, type BadgeTone } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { CallButton } from '@/components/ui/CallButton';
import { Card } from '@/components/ui/Card';
import { DateSelector } from '@/components/ui/DateSelector';
import { PagedList } from '@/components/ui/PagedList';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { Text } from '@/components/ui/Text';
import { useConsoleMerchant } from '@/hooks/console/useManagedMerchants';
import { useArrivals } from '@/hooks/hotels/useHotels';
import { getServerTime } from '@/http/serverClock';

const STATUS_TONES: Record<Arrival['status'], BadgeTone> = {
  expected: 'warning',
  checked_in: 'success',
  no_show: 'foreground-muted',
};

function ArrivalCard({ arrival: { guest, roomName, period, status } }: { arrival: Arrival }) {
  const { t } = useTranslation();
  const localizeDates = useDateLocalizer();
  return (
    <Card className="flex-row items-center">
      <View className="flex-1 gap-1">
        <View className="flex-row flex-wrap items-center gap-2">
          {guest && <Text variant="item">{guest.name}</Text>}
          <Badge tone={STATUS_TONES[status]} label={t(`hotelConsole.arrivalStatus.${status}`)} />
        </View>
        <Text>{roomName}</Text>
        <Text variant="caption">{localizeDates(period)}</Text>
      </View>
      {guest && <CallButton label={t('hotelConsole.call', { name: guest.name })} phone={guest.phone} />}
    </Card>
  );
}

export function ArrivalsScreen() {
  const { t } = useTranslation();
  const { id: merchantId, timeZone } = useConsoleMerchant();
  const today = toLocalDate(getServerTime(), timeZone);
  const [date, setDate] = useState(today);
  const query = useArrivals(merchantId, date);
  return (
    <ScreenFrame
      title={t('hotelConsole.arrivalsTitle')}
      footer={
        <Button
          icon={ScanLine}
          label={t('hotelConsole.checkIn')}
          onPress={() => router.push(`/console/${merchantId}/redeem`)}
        />
      }
    >
      <PagedList
        query={query}
        header={<DateSelector today={today} value={date} onChange={setDate} />}
        renderItem={(arrival) => <ArrivalCard arrival={arrival} />}
        empty={{
          icon: ConciergeBell,
          title: t('hotelConsole.noArrivals'),
          message: t('hotelConsole.noArrivalsMessage'),
        }}
      />
    </ScreenFrame>
  );
}
