import MessageSquare from 'lucide-react-native/icons/message-square';
import { useTranslation } from 'react-i18next';
import { ReviewCard } from '@/components/review/ReviewCard';
import { PagedList } from '@/components/ui/PagedList';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { useMerchantReviews } from '@/hooks/reviews/useReviews';

export function ReviewListScreen({ merchantId }: { merchantId: string }) {
  const { t } = useTranslation();
  const reviews = useMerchantReviews(merchantId);
  return (
    <ScreenFrame title={t('reviews.title')}>
      <PagedList
        query={reviews}
        renderItem={(review) => <ReviewCard review={review} />}
        empty={{ icon: MessageSquare, title: t('merchant.noReviews'), message: t('reviews.emptyHint') }}
      />
    </ScreenFrame>
  );
}
