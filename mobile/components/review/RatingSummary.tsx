import type { MerchantPage } from '@tandian/contracts';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Stars } from '@/components/ui/Stars';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/app/useFormatters';
import { joinDetails } from '@/utils/joinDetails';
import { SUB_SCORE_KEYS, useSubScoreLabels } from './useSubScoreLabels';
import { VerifiedRating } from './VerifiedRating';

export function RatingSummary({ merchant }: { merchant: MerchantPage }) {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const labels = useSubScoreLabels(merchant.categoryIds);
  const { rating, reviewCount, avgSpend, subScores } = merchant;
  const subScoreText = joinDetails(
    ...SUB_SCORE_KEYS.map((key) => subScores[key] !== null && `${labels[key]} ${subScores[key].toFixed(1)}`),
  );
  return (
    <View className="gap-1">
      <View className="flex-row flex-wrap items-center gap-x-2">
        {rating !== null && (
          <>
            <Stars rating={rating} size={17} />
            <Text weight="bold">{rating.toFixed(1)}</Text>
          </>
        )}
        <Text variant="caption">
          {joinDetails(
            rating === null ? t('merchant.noReviews') : t('reviews.count', { count: reviewCount }),
            avgSpend === null
              ? t('merchant.spendUnknown')
              : t('merchant.perPerson', { price: formatPrice(avgSpend, merchant.currency) }),
          )}
        </Text>
      </View>
      {subScoreText ? <Text variant="caption">{subScoreText}</Text> : null}
      <VerifiedRating statistics={merchant} />
    </View>
  );
}
