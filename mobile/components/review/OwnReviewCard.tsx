import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { useDeleteReview } from '@/hooks/reviews/useReviews';
import { ReviewCard, type ReviewCardProps } from './ReviewCard';

export function OwnReviewCard({ review, showsSubject }: Omit<ReviewCardProps, 'children'>) {
  const { t } = useTranslation();
  const deleteReview = useDeleteReview();
  return (
    <ReviewCard review={review} showsSubject={showsSubject}>
      <View className="flex-row gap-2">
        <Button
          size="small"
          variant="muted"
          label={t('common.edit')}
          onPress={() => router.push(`/reviews/${review.id}/edit`)}
        />
        <ConfirmButton
          size="small"
          label={t('common.delete')}
          isLoading={deleteReview.isPending}
          needsNetwork
          confirmation={{
            title: t('reviews.deleteTitle'),
            message: t('reviews.deleteMessage'),
            confirmLabel: t('reviews.deleteConfirm'),
          }}
          onPress={() => deleteReview.mutate({ params: { reviewId: review.id } })}
        />
      </View>
    </ReviewCard>
  );
}
