import type { Review } from '@tandian/contracts';
import { ReviewForm } from '@/components/review/ReviewForm';
import { PendingScreen } from '@/components/ui/Screen';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useMerchantPage } from '@/hooks/merchants/useMerchants';
import { useOwnReview, useUpdateReview } from '@/hooks/reviews/useReviews';

function ReviewEditor({ review }: { review: Review }) {
  const { getMerchantName } = useFormatters();
  const merchant = useMerchantPage(review.merchantId).data;
  const updateReview = useUpdateReview();
  return (
    <ReviewForm
      title={getMerchantName(review.merchant)}
      draftKey={`reviewEdit/${review.id}/${review.revision}`}
      suggestedDishes={merchant?.recommendedDishes}
      categoryIds={merchant?.categoryIds ?? []}
      currency={review.currency}
      editedReview={review}
      onSubmit={(body) => updateReview.mutateAsync({ params: { reviewId: review.id }, body })}
    />
  );
}

export function EditReviewScreen({ reviewId }: { reviewId: string }) {
  const query = useOwnReview(reviewId);
  return query.data ? <ReviewEditor review={query.data} /> : <PendingScreen query={query} />;
}
