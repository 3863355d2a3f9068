import { router } from 'expo-router';
import Store from 'lucide-react-native/icons/store';
import { useTranslation } from 'react-i18next';
import { ReviewCooldownScreen } from '@/components/review/ReviewCooldownScreen';
import { ReviewForm } from '@/components/review/ReviewForm';
import { EmptyState } from '@/components/ui/EmptyState';
import { PendingScreen, Screen } from '@/components/ui/Screen';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useMerchantPage } from '@/hooks/merchants/useMerchants';
import { useCreateReview } from '@/hooks/reviews/useReviews';

export function WriteReviewScreen({ merchantId }: { merchantId: string }) {
  const { t } = useTranslation();
  const { getMerchantName } = useFormatters();
  const query = useMerchantPage(merchantId);
  const createReview = useCreateReview();
  const merchant = query.data;
  if (!merchant) {
    return <PendingScreen query={query} />;
  }

  const title = getMerchantName(merchant);
  const { nextReviewAt, ownReview } = merchant;
  if (merchant.isStaff) {
    return (
      <Screen title={title}>
        <EmptyState icon={Store} title={t('errors.review_own_merchant')} />
      </Screen>
    );
  }
  // After a submission the form stays mounted, so a refusal loses no text.
  if (nextReviewAt && createReview.isIdle) {
    return (
      <ReviewCooldownScreen
        title={title}
        heading={t('errors.review_cooldown')}
        nextReviewAt={nextReviewAt}
        timeZone={merchant.timeZone}
        ownReview={ownReview}
      />
    );
  }
  return (
    <ReviewForm
      title={title}
      draftKey={`review/${merchantId}`}
      suggestedDishes={merchant.recommendedDishes}
      categoryIds={merchant.categoryIds}
      currency={merchant.currency}
      onSubmit={(body) => createReview.mutateAsync({ params: { merchantId }, body })}
      onSaved={() => router.dismissTo(`/merchants/${merchantId}`)}
    />
  );
}
