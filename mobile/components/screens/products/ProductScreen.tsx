import { router } from 'expo-router';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { OwnReviewCard } from '@/components/review/OwnReviewCard';
import { PublishedReviewCard } from '@/components/review/PublishedReviewCard';
import { Button } from '@/components/ui/Button';
import { Heading } from '@/components/ui/Heading';
import { PagedList } from '@/components/ui/PagedList';
import { Photo } from '@/components/ui/Photo';
import { PendingScreen } from '@/components/ui/Screen';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { Text } from '@/components/ui/Text';
import { useProductPage, useProductReviews } from '@/hooks/products/useProducts';
import { ProductRating } from './ProductSummary';

export function ProductScreen({ productId }: { productId: string }) {
  const { t } = useTranslation();
  const query = useProductPage(productId);
  const reviews = useProductReviews({ productId });
  const product = query.data;
  if (!product) {
    return <PendingScreen query={query} />;
  }
  const { ownReview, coverMediaId } = product;
  return (
    <ScreenFrame
      title={t(`products.categories.${product.category}`)}
      footer={
        <Button
          icon={Pencil}
          label={t('products.writeReview')}
          onPress={() => router.push(`/products/${productId}/review`)}
        />
      }
    >
      <PagedList
        query={reviews}
        onRefresh={() => Promise.all([query.refetch(), reviews.refetch()])}
        renderItem={(review) => <PublishedReviewCard review={review} />}
        empty={{ icon: MessageSquare, title: t('products.noPublishedReviews'), message: t('products.listingNote') }}
        header={
          <>
            {coverMediaId && <Photo mediaId={coverMediaId} variant="full" className="h-52 rounded-2xl" />}
            <View className="gap-1">
              <Text variant="section" weight="accent" tone="foreground-muted">
                {product.brand}
              </Text>
              <Heading variant="title">{product.name}</Heading>
              <ProductRating product={product} />
            </View>
            {ownReview && ownReview.status !== 'published' && <OwnReviewCard review={ownReview} />}
          </>
        }
      />
    </ScreenFrame>
  );
}
