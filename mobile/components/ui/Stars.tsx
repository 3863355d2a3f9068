import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';

export const STAR_VALUES = [1, 2, 3, 4, 5];

export function Stars({ rating, size = 14 }: { rating: number; size?: number }) {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t('common.starRating', { rating })} className="flex-row">
      {STAR_VALUES.map((value) => (
        <Icon key={value} icon={Star} size={size} tone={value <= Math.round(rating) ? 'rating' : 'border'} isFilled />
      ))}
    </View>
  );
}

/** The stars and their value, for a list row. */
export function StarRating({ rating }: { rating: number }) {
  return (
    <View className="flex-row items-center gap-1.5">
      <Stars rating={rating} />
      <Text variant="caption" weight="bold" tone="foreground">
        {rating.toFixed(1)}
      </Text>
    </View>
  );
}
