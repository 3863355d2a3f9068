import { formatDistance, type MerchantSummary } from '@tandian/contracts';
import { router } from 'expo-router';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/app/useFormatters';
import { joinDetails } from '@/utils/joinDetails';
import { MerchantCover } from './MerchantCover';

/** A half-width card with a large photo. `children` are extra lines of text. */
export function MerchantTile({ merchant, children }: { merchant: MerchantSummary; children?: ReactNode }) {
  const { t } = useTranslation();
  const { formatPrice, getMerchantName } = useFormatters();
  const { rating, avgSpend, distanceMeters } = merchant;
  return (
    <View className="max-w-[49%] flex-1">
      <Card onPress={() => router.push(`/merchants/${merchant.id}`)} className="grow gap-0 overflow-hidden p-0">
        <MerchantCover merchant={merchant} className="h-28 rounded-none" />
        <View className="gap-1 p-3">
          <Text weight="semibold" numberOfLines={1}>
            {getMerchantName(merchant)}
          </Text>
          <View className="flex-row items-center gap-1">
            {rating !== null && <Icon icon={Star} size={13} tone="rating" isFilled />}
            <Text variant="caption" numberOfLines={1} className="flex-1">
              {joinDetails(
                rating?.toFixed(1) ?? t('merchant.noReviews'),
                avgSpend !== null && formatPrice(avgSpend, merchant.currency),
                distanceMeters !== null && formatDistance(distanceMeters),
              )}
            </Text>
          </View>
          {children}
        </View>
      </Card>
    </View>
  );
}
