import type { Product } from '@tandian/contracts';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Photo } from '@/components/ui/Photo';
import { Stars } from '@/components/ui/Stars';
import { Text } from '@/components/ui/Text';
import { CATEGORY_ICONS } from '@/constants/categoryIcons';

export function ProductRating({ product: { rating, reviewCount } }: { product: Product }) {
  const { t } = useTranslation();
  if (rating === null) {
    return <Text variant="caption">{t('merchant.noReviews')}</Text>;
  }
  return (
    <View className="flex-row flex-wrap items-center gap-x-1.5">
      <Stars rating={rating} />
      <Text weight="bold">{rating.toFixed(1)}</Text>
      <Text variant="caption">{t('reviews.count', { count: reviewCount })}</Text>
    </View>
  );
}

export function ProductCard({ product, onPress }: { product: Product; onPress: () => void }) {
  return (
    <Card onPress={onPress} className="grow flex-row items-center p-2.5">
      <Photo mediaId={product.coverMediaId} fallbackIcon={CATEGORY_ICONS.cosmetics} className="h-20 w-20" />
      <View className="flex-1 gap-0.5">
        <Text variant="caption" numberOfLines={1}>
          {product.brand}
        </Text>
        <Text variant="item" numberOfLines={2}>
          {product.name}
        </Text>
        <ProductRating product={product} />
      </View>
    </Card>
  );
}
