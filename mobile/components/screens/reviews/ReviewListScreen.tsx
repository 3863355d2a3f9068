import {
  type Review,
  type ReviewFilter,
  reviewFilterSchema,
  type ReviewSort,
  reviewSortSchema,
} from '@tandian/contracts';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import MessageSquare from 'lucide-react-native/icons/message-square';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PublishedReviewCard } from '@/components/review/PublishedReviewCard';
import { Chip } from '@/components/ui/Chip';
import { HorizontalScroll } from '@/components/ui/HorizontalScroll';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { PagedList } from '@/components/ui/PagedList';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { useMerchantPage } from '@/hooks/merchants/useMerchants';
import { useMerchantReviews } from '@/hooks/reviews/useReviews';
import { RatingHistogram } from './RatingHistogram';

interface ReviewListScreenProps {
  merchantId: string;
  initialSort?: ReviewSort;
  renderAction?: (review: Review) => ReactNode;
}

export function ReviewListScreen({ merchantId, initialSort = 'helpful', renderAction }: ReviewListScreenProps) {
  const { t } = useTranslation();
  const [sort, setSort] = useState(initialSort);
  const [filter, setFilter] = useState<ReviewFilter>('all');
  const [isChoosingSort, setIsChoosingSort] = useState(false);
  const merchant = useMerchantPage(merchantId);
  const reviews = useMerchantReviews(merchantId, { sort, filter });

  const header = (
    <>
      {merchant.data && <RatingHistogram merchant={merchant.data} />}
      <HorizontalScroll>
        <Chip label={t(`reviews.sorts.${sort}`)} trailingIcon={ChevronDown} onPress={() => setIsChoosingSort(true)} />
        {reviewFilterSchema.exclude(['all']).options.map((value) => (
          <Chip
            key={value}
            role="checkbox"
            label={t(`reviews.filters.${value}`)}
            isSelected={value === filter}
            onPress={() => setFilter(value === filter ? 'all' : value)}
          />
        ))}
      </HorizontalScroll>
    </>
  );
  const emptyText =
    filter === 'all'
      ? {
          title: t('merchant.noReviews'),
          message: t(merchant.data?.isStaff ? 'reviews.reply.emptyHint' : 'reviews.emptyHint'),
        }
      : { title: t('reviews.noMatches'), action: { label: t('reviews.showAll'), onPress: () => setFilter('all') } };
  return (
    <ScreenFrame title={t('reviews.title')}>
      <PagedList
        query={reviews}
        header={header}
        renderItem={(review) => <PublishedReviewCard review={review} action={renderAction?.(review)} />}
        empty={{ icon: MessageSquare, ...emptyText }}
        onRefresh={() => Promise.all([merchant.refetch(), reviews.refetch()])}
      />
      {isChoosingSort && (
        <OptionSheet
          title={t('reviews.sortBy')}
          options={reviewSortSchema.options.map((value) => ({ value, label: t(`reviews.sorts.${value}`) }))}
          value={sort}
          onSelect={setSort}
          onClose={() => setIsChoosingSort(false)}
        />
      )}
    </ScreenFrame>
  );
}
