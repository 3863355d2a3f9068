import { rejectionReasonSchema, type Review } from '@tandian/contracts';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ReviewCard } from '@/components/review/ReviewCard';
import { Button } from '@/components/ui/Button';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { PagedList } from '@/components/ui/PagedList';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useModerateReview, usePendingReviews } from '@/hooks/moderation/useModeration';

function PendingReviewCard({ review }: { review: Review }) {
  const { t } = useTranslation();
  const { getMerchantName } = useFormatters();
  const moderateReview = useModerateReview();
  const [isRejecting, setIsRejecting] = useState(false);
  const params = { reviewId: review.id };
  const { revision } = review;
  return (
    <ReviewCard review={review}>
      <Text variant="caption">{t('moderation.reviewOf', { merchantName: getMerchantName(review.merchant) })}</Text>
      <View className="flex-row gap-2">
        <Button
          className="flex-1"
          size="small"
          variant="secondary"
          label={t('moderation.reject')}
          isDisabled={moderateReview.isPending}
          onPress={() => setIsRejecting(true)}
        />
        <Button
          className="flex-1"
          size="small"
          label={t('moderation.approve')}
          isLoading={moderateReview.isPending}
          onPress={() => moderateReview.mutate({ params, body: { status: 'published', revision } })}
        />
      </View>
      {isRejecting && (
        <OptionSheet
          title={t('moderation.chooseReason')}
          options={rejectionReasonSchema.options.map((value) => ({
            value,
            label: t(`reviews.rejectionReasons.${value}`),
          }))}
          onSelect={(reason) => moderateReview.mutate({ params, body: { status: 'rejected', revision, reason } })}
          onClose={() => setIsRejecting(false)}
        />
      )}
    </ReviewCard>
  );
}

export function ModerationScreen() {
  const { t } = useTranslation();
  const reviews = usePendingReviews();
  return (
    <ScreenFrame title={t('moderation.title')}>
      <PagedList
        query={reviews}
        renderItem={(review) => <PendingReviewCard review={review} />}
        empty={{ icon: ShieldCheck, title: t('moderation.empty'), message: t('moderation.emptyHint') }}
      />
    </ScreenFrame>
  );
}
