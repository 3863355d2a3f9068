import type { Review, Video } from '@tandian/contracts';
import { View } from 'react-native';
import { ReviewCard } from '@/components/review/ReviewCard';
import { Card } from '@/components/ui/Card';
import { useModerateReview, useModerateVideo } from '@/hooks/moderation/useModeration';
import { DecisionButtons } from './DecisionButtons';
import { QueuedVideo } from './QueuedVideo';
import { SanctionButton } from './SanctionButton';

export function PendingReviewCard({ review }: { review: Review }) {
  const moderateReview = useModerateReview();
  const { id, revision } = review;
  return (
    <ReviewCard review={review} showsSubject>
      <View className="flex-row gap-2">
        <SanctionButton kind="suspension" subject={{ subjectType: 'review', subjectId: id }} />
        <DecisionButtons
          isPending={moderateReview.isPending}
          onDecide={(decision) => moderateReview.mutate({ params: { reviewId: id }, body: { ...decision, revision } })}
        />
      </View>
    </ReviewCard>
  );
}

export function PendingVideoCard({ video }: { video: Video }) {
  const moderateVideo = useModerateVideo();
  return (
    <Card>
      <QueuedVideo video={video} />
      <View className="flex-row gap-2">
        <SanctionButton kind="suspension" subject={{ subjectType: 'video', subjectId: video.id }} />
        <DecisionButtons
          isPending={moderateVideo.isPending}
          onDecide={(body) => moderateVideo.mutate({ params: { videoId: video.id }, body })}
        />
      </View>
    </Card>
  );
}
