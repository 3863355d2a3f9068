import type { MerchantPage } from '@tandian/contracts';
import { router } from 'expo-router';
import MessageSquare from 'lucide-react-native/icons/message-square';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { OwnReviewCard } from './OwnReviewCard';
import { PublishedReviewCard } from './PublishedReviewCard';

export function ReviewsSection({ merchant }: { merchant: MerchantPage }) {
  const { t } = useTranslation();
  const { ownReview, reviewCount } = merchant;
  const otherReviews = merchant.reviews.filter((review) => review.id !== ownReview?.id);
  const seeAllAction = { label: t('common.seeAll'), onPress: () => router.push(`/merchants/${merchant.id}/reviews`) };
  return (
    <Section title={t('reviews.title')} action={reviewCount > 0 ? seeAllAction : undefined}>
      {ownReview?.status === 'published' && <OwnReviewCard review={ownReview} />}
      {otherReviews.map((review) => (
        <PublishedReviewCard key={review.id} review={review} />
      ))}
      {reviewCount === 0 && <Notice icon={MessageSquare} message={t('reviews.emptyHint')} />}
    </Section>
  );
}
