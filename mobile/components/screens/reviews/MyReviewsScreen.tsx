import { router } from 'expo-router';
import MessageSquare from 'lucide-react-native/icons/message-square';
import VideoIcon from 'lucide-react-native/icons/video';
import { useTranslation } from 'react-i18next';
import { OwnReviewCard } from '@/components/review/OwnReviewCard';
import { PagedList } from '@/components/ui/PagedList';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { useOwnReviews } from '@/hooks/reviews/useReviews';

export function MyReviewsScreen() {
  const { t } = useTranslation();
  const reviews = useOwnReviews();
  return (
    <ScreenFrame title={t('reviews.own.title')}>
      <PagedList
        query={reviews}
        header={
          <RowGroup>
            <Row icon={VideoIcon} title={t('videos.own.title')} onPress={() => router.push('/videos')} />
          </RowGroup>
        }
        renderItem={(review) => <OwnReviewCard review={review} showsSubject />}
        empty={{ icon: MessageSquare, title: t('reviews.own.empty'), message: t('reviews.own.emptyHint') }}
      />
    </ScreenFrame>
  );
}
