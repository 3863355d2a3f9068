import { getContentSubject, type MerchantPage, type Review } from '@tandian/contracts';
import { ReviewForm } from '@/components/review/ReviewForm';
import { PendingScreen } from '@/components/ui/Screen';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useMerchantPage } from '@/hooks/merchants/useMerchants';
import { useOwnReview, useUpdateReview } from '@/hooks/reviews/useReviews';

function ReviewEditor({ review, merchant }: { review: Review; merchant?: MerchantPage }) {
  const { getMerchantName } = useFormatters();
  const updateReview = useUpdateReview();
  return (
    <ReviewForm
      title={getMerchantName(getContentSubject(review))}
      draftKey={`reviewEdit/${review.id}/${review.revision}`}
      suggestedDishes={merchant?.recommendedDishes}
      categoryIds={merchant?.categoryIds ?? []}
      currency={review.currency}
      editedReview={review}
      onSubmit={(body) => updateReview.mutateAsync({ params: { reviewId: review.id }, body })}
    />
  );
}

function MerchantReviewEditor({ review, merchantId }: { review: Review; merchantId: string }) {
  return <ReviewEditor review={review} merchant={useMerchantPage(merchantId).data} />;
}

export function EditReviewScreen({ reviewId }: { reviewId: string }) {
  const query = useOwnReview(reviewId);
  const review = query.data;
  if (!review) {
    return <PendingScreen query={query} />;
  }
  return review.merchantId ? (
    <MerchantReviewEditor review={review} merchantId={review.merchantId} />
  ) : (
    <ReviewEditor review={review} />
  );
}
