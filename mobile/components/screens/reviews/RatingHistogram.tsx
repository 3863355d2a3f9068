import type { MerchantPage } from '@tandian/contracts';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { VerifiedRating } from '@/components/review/VerifiedRating';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { STAR_VALUES, Stars } from '@/components/ui/Stars';
import { Text } from '@/components/ui/Text';

export function RatingHistogram({ merchant }: { merchant: MerchantPage }) {
  const { t } = useTranslation();
  const { rating, reviewCount, starCounts } = merchant;
  if (rating === null) {
    return null;
  }
  const rows = STAR_VALUES.map((stars) => ({ stars, count: starCounts[stars - 1] ?? 0 })).reverse();
  return (
    <Card>
      <View className="flex-row items-center gap-5">
        <View className="items-center gap-1">
          <Text variant="display" maxFontSizeMultiplier={1}>
            {rating.toFixed(1)}
          </Text>
          <Stars rating={rating} size={15} />
          <Text variant="caption">{t('reviews.count', { count: reviewCount })}</Text>
        </View>
        <View className="flex-1 gap-1">
          {rows.map(({ stars, count }) => (
            <View key={stars} className="flex-row items-center gap-2">
              <Text variant="caption" weight="medium" tone="foreground" className="min-w-3">
                {stars}
              </Text>
              <View className="flex-1">
                <ProgressBar
                  label={t('common.starRating', { rating: stars })}
                  percent={(100 * count) / reviewCount}
                  tone="rating"
                />
              </View>
              <Text variant="caption" className="min-w-9 text-right">
                {count}
              </Text>
            </View>
          ))}
        </View>
      </View>
      <View className="gap-1 border-t border-border pt-3">
        <VerifiedRating statistics={merchant} />
        <Text variant="caption">{t('reviews.trustNote')}</Text>
      </View>
    </Card>
  );
}
