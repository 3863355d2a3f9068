import { CATEGORY_NAMES, formatDistance, type MerchantSummary } from '@tandian/contracts';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { StarRating } from '@/components/ui/Stars';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useLocale } from '@/hooks/app/useLocale';
import { joinDetails } from '@/utils/joinDetails';
import { MerchantCover } from './MerchantCover';
import { useOpenStatus } from './useOpenStatus';

interface MerchantCardProps {
  merchant: MerchantSummary;
  /** The default opens the merchant page. */
  onPress?: () => void;
}

export function MerchantCard({
  merchant,
  onPress = () => router.push(`/merchants/${merchant.id}`),
}: MerchantCardProps) {
  const { t } = useTranslation();
  const locale = useLocale();
  const { formatPrice, getMerchantName } = useFormatters();
  const openStatus = useOpenStatus(merchant);
  const {
    rating,
    avgSpend,
    currency,
    topDeal,
    scanDiscountBasisPoints,
    distanceMeters,
    categoryIds: [categoryId],
  } = merchant;
  const name = getMerchantName(merchant);
  const spend = avgSpend !== null && formatPrice(avgSpend, currency);
  return (
    <Card onPress={onPress} className="flex-row p-2.5">
      <MerchantCover merchant={merchant} className="h-24 w-24" />
      <View className="flex-1 justify-between gap-1">
        <Text variant="item" numberOfLines={1}>
          {name === merchant.name ? name : `${name} ${merchant.name}`}
        </Text>
        <View className="flex-row flex-wrap items-center gap-x-1.5">
          {rating !== null && (
            <>
              <StarRating rating={rating} />
            </>
          )}
          <Text variant="caption">
            {joinDetails(rating === null ? t('merchant.noReviews') : `(${merchant.reviewCount})`, spend)}
          </Text>
        </View>
        <View className="flex-row gap-2">
          <Text variant="caption" numberOfLines={1} className="flex-1">
            {joinDetails(categoryId && CATEGORY_NAMES[categoryId][locale], merchant.district ?? merchant.address)}
          </Text>
          {distanceMeters !== null && <Text variant="caption">{formatDistance(distanceMeters)}</Text>}
        </View>
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          {!topDeal && scanDiscountBasisPoints !== null && (
            <Badge tone="accent" label={t('scan.discount', { percentage: scanDiscountBasisPoints / 100 })} />
          )}
          {topDeal && (
            <Badge tone="accent" label={t('merchant.dealFrom', { price: formatPrice(topDeal.price, currency) })} />
          )}
          <Text variant="caption" tone={openStatus.isOpen ? 'success' : 'foreground-muted'}>
            {openStatus.label}
          </Text>
        </View>
      </View>
    </Card>
  );
}
