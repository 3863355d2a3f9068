import type { MerchantPage } from '@tandian/contracts';
import Utensils from 'lucide-react-native/icons/utensils';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { HorizontalScroll } from '@/components/ui/HorizontalScroll';
import { Photo } from '@/components/ui/Photo';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';

export function DishesSection({ merchant }: { merchant: MerchantPage }) {
  const { t } = useTranslation();
  if (merchant.recommendedDishes.length === 0) {
    return null;
  }
  return (
    <Section title={t('merchant.dishes')}>
      <HorizontalScroll>
        {merchant.recommendedDishes.map((dish) => (
          <View key={dish.name} className="w-28 gap-1.5">
            <Photo mediaId={dish.mediaId} fallbackIcon={Utensils} className="h-24" />
            <Text variant="caption" weight="medium" tone="foreground" numberOfLines={2}>
              {dish.name}
            </Text>
            {dish.reviewerCount > 0 && (
              <Text variant="micro" tone="foreground-muted" className="-mt-1">
                {t('reviews.dishes.reviewerCount', { count: dish.reviewerCount })}
              </Text>
            )}
          </View>
        ))}
      </HorizontalScroll>
    </Section>
  );
}
