import type { RoomType } from '@tandian/contracts';
import { router } from 'expo-router';
import BedDouble from 'lucide-react-native/icons/bed-double';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RoomSummary } from '@/components/hotel/RoomSummary';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useConsoleMerchant } from '@/hooks/console/useManagedMerchants';
import { useRoomTypes } from '@/hooks/hotels/useHotels';
import { joinDetails } from '@/utils/joinDetails';

function RoomTypeCard({ roomType }: { roomType: RoomType }) {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const { id: merchantId, currency } = useConsoleMerchant();
  const path = `/console/${merchantId}/rooms/${roomType.id}`;
  return (
    <Card className="p-3">
      <RoomSummary room={roomType}>
        <Text variant="caption" tone="foreground">
          {joinDetails(
            formatPrice(roomType.price, currency),
            t('hotelConsole.roomTotal', { count: roomType.roomCount }),
            roomType.hourlyRate && t('hotels.kinds.hourly'),
          )}
        </Text>
        {!roomType.isListed && <Badge label={t('hotelConsole.unlisted')} />}
      </RoomSummary>
      <View className="flex-row gap-2">
        <Button
          size="small"
          variant="secondary"
          className="flex-1"
          label={t('common.edit')}
          onPress={() => router.push(path)}
        />
        <Button
          size="small"
          variant="secondary"
          className="flex-1"
          label={t('hotelConsole.calendar')}
          onPress={() => router.push(`${path}/calendar`)}
        />
      </View>
    </Card>
  );
}

export function RoomTypesScreen() {
  const { t } = useTranslation();
  const merchantId = useConsoleMerchant().id;
  const query = useRoomTypes(merchantId);
  return (
    <Screen
      title={t('hotelConsole.title')}
      query={query}
      footer={
        <Button
          icon={Plus}
          label={t('hotelConsole.create')}
          onPress={() => router.push(`/console/${merchantId}/rooms/new`)}
        />
      }
    >
      <QueryView query={query}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              icon={BedDouble}
              title={t('hotelConsole.emptyTitle')}
              message={t('hotelConsole.emptyMessage')}
            />
          ) : (
            items.map((roomType) => <RoomTypeCard key={roomType.id} roomType={roomType} />)
          )
        }
      </QueryView>
    </Screen>
  );
}
