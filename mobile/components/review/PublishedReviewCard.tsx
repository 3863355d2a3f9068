import type { Review } from '@tandian/contracts';
import ThumbsUp from 'lucide-react-native/icons/thumbs-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { ContentMenu } from '@/components/moderation/ContentMenu';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { runSignedIn } from '@/hooks/account/useAccount';
import { useSetHelpfulVote } from '@/hooks/reviews/useReviews';
import { joinDetails } from '@/utils/joinDetails';
import { OwnReviewCard } from './OwnReviewCard';
import { ReviewCard, type ReviewCardProps } from './ReviewCard';

function HelpfulButton({ review: { id, hasVoted, helpfulCount, canVote } }: { review: Review }) {
  const { t } = useTranslation();
  const setHelpfulVote = useSetHelpfulVote();
  const tone = hasVoted ? 'foreground' : 'foreground-muted';
  if (!canVote) {
    return (
      helpfulCount > 0 && (
        <Text variant="caption" className="shrink">
          {t('reviews.helpfulCount', { count: helpfulCount })}
        </Text>
      )
    );
  }
  return (
    <Pressable
      role="checkbox"
      aria-checked={hasVoted}
      disabled={setHelpfulVote.isPending}
      onPress={() =>
        runSignedIn(() => setHelpfulVote.mutate({ params: { reviewId: id }, body: { isHelpful: !hasVoted } }))
      }
      className="min-h-11 flex-row items-center gap-1.5 pr-3 active:opacity-60"
    >
      <Icon icon={ThumbsUp} size={16} tone={tone} isFilled={hasVoted} />
      <Text variant="caption" weight="medium" tone={tone}>
        {joinDetails(t('reviews.helpful'), helpfulCount > 0 && String(helpfulCount))}
      </Text>
    </Pressable>
  );
}

/** A review in a public list, with the actions that its viewer has. `action` precedes them. */
export function PublishedReviewCard({
  review,
  showsSubject,
  action,
}: Omit<ReviewCardProps, 'children'> & { action?: ReactNode }) {
  if (review.isOwn) {
    return <OwnReviewCard review={review} showsSubject={showsSubject} />;
  }
  return (
    <ReviewCard review={review} showsSubject={showsSubject}>
      <View className={`-mr-2 flex-row items-center gap-3 ${action ? '' : '-my-2.5'}`}>
        {action}
        <HelpfulButton review={review} />
        <View className="ml-auto">
          <ContentMenu subject={{ subjectType: 'review', subjectId: review.id }} author={review} />
        </View>
      </View>
    </ReviewCard>
  );
}
