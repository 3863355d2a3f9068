import { type MerchantActivity, PAYMENT_CURRENCY } from '@tandian/contracts';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/app/useFormatters';

function ActivityTile({ value, label }: { value: string; label: string }) {
  return (
    <Card className="grow gap-0 p-3">
      <Text variant="section">{value}</Text>
      <Text variant="caption">{label}</Text>
    </Card>
  );
}

export function ActivityTiles({ activity, currency }: { activity: MerchantActivity; currency: string }) {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const { salesToday, redemptionCountToday, rating } = activity;
  const canTakePayments = currency === PAYMENT_CURRENCY;
  return (
    <View className="flex-row flex-wrap gap-2">
      {canTakePayments && salesToday !== null && (
        <ActivityTile value={formatPrice(salesToday, currency)} label={t('statement.salesToday')} />
      )}
      {canTakePayments && <ActivityTile value={String(redemptionCountToday)} label={t('statement.redemptionsToday')} />}
      <ActivityTile value={rating?.toFixed(1) ?? '–'} label={t('statement.rating')} />
    </View>
  );
}
