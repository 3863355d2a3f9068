import { getProductName } from '@tandian/contracts';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ReviewCooldownScreen } from '@/components/review/ReviewCooldownScreen';
import { ReviewForm } from '@/components/review/ReviewForm';
import { PendingScreen } from '@/components/ui/Screen';
import { useCreateProductReview, useProductPage } from '@/hooks/products/useProducts';

export function WriteProductReviewScreen({ productId }: { productId: string }) {
  const { t } = useTranslation();
  const query = useProductPage(productId);
  const createReview = useCreateProductReview();
  if (!query.data) {
    return <PendingScreen query={query} />;
  }
  const title = getProductName(query.data);
  const { nextReviewAt, ownReview } = query.data;
  if (nextReviewAt && createReview.isIdle) {
    return (
      <ReviewCooldownScreen
        title={title}
        heading={t('products.cooldown')}
        nextReviewAt={nextReviewAt}
        ownReview={ownReview}
      />
    );
  }
  return (
    <ReviewForm
      title={title}
      draftKey={`review/${productId}`}
      currency={null}
      onSubmit={(body) => createReview.mutateAsync({ params: { productId }, body })}
      onSaved={() => router.dismissTo(`/products/${productId}`)}
    />
  );
}
