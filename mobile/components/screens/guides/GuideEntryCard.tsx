import type { GuideEntry } from '@tandian/contracts';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MerchantCover } from '@/components/merchant/MerchantCover';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Stars } from '@/components/ui/Stars';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/app/useFormatters';
import { joinDetails } from '@/utils/joinDetails';

export function GuideEntryCard({ entry: { merchant, note, activity } }: { entry: GuideEntry }) {
  const { t } = useTranslation();
  const { formatPrice, getMerchantName } = useFormatters();
  const { rating, avgSpend, currency } = merchant;
  return (
    <Card onPress={() => router.push(`/merchants/${merchant.id}`)} className="p-3">
      <View className="flex-row items-center gap-3">
        <MerchantCover merchant={merchant} className="h-20 w-20" />
        <View className="flex-1 gap-1.5">
          <Text variant="item">{getMerchantName(merchant)}</Text>
          <View className="flex-row flex-wrap items-center gap-x-1.5">
            {rating !== null && <Stars rating={rating} />}
            <Text variant="caption">
              {joinDetails(rating?.toFixed(1), avgSpend !== null && formatPrice(avgSpend, currency), merchant.district)}
            </Text>
          </View>
          {activity && (
            <View className="flex-row flex-wrap gap-1.5">
              <Badge label={t('guides.activity.ages', { minAge: activity.minAge, maxAge: activity.maxAge })} />
              <Badge label={t(`guides.activity.settings.${activity.setting}`)} />
            </View>
          )}
        </View>
      </View>
      <Text>{note}</Text>
    </Card>
  );
}
