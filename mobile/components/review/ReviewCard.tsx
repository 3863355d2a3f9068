import { getContentSubject, type Review } from '@tandian/contracts';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { PhotoGrid } from '@/components/media/PhotoGrid';
import { ContentStatusBadge } from '@/components/moderation/ContentStatusBadge';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Stars } from '@/components/ui/Stars';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { useFormatters } from '@/hooks/app/useFormatters';
import { joinDetails } from '@/utils/joinDetails';
import { ReviewReply } from './ReviewReply';
import { VerifiedLabel } from './VerifiedLabel';

const COLLAPSIBLE_TEXT_LENGTH = 240;
const COLLAPSED_LINE_COUNT = 5;

export interface ReviewCardProps {
  review: Review;
  /** Adds a link to the merchant or product, for a list that covers several. */
  showsSubject?: boolean;
  /** The actions under the review. */
  children?: ReactNode;
}

function ReviewAuthor({ review }: { review: Review }) {
  const { t } = useTranslation();
  const { formatDay, formatPrice } = useFormatters();
  const name = review.nickname ?? t('reviews.anonymous');
  return (
    <View className="flex-row items-center gap-3">
      <Avatar name={name} url={review.avatarUrl} />
      <View className="flex-1">
        <View className="flex-row items-center gap-2">
          <Text weight="semibold" numberOfLines={1} className="shrink">
            {name}
          </Text>
          {review.isVerified && <VerifiedLabel text={t('reviews.verified')} />}
          {review.isOwn && (
            <View className="ml-auto">
              <ContentStatusBadge status={review.status} />
            </View>
          )}
        </View>
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Stars rating={review.stars} size={13} />
          <Text variant="caption">
            {joinDetails(
              formatDay(review.createdAt, review.merchant?.timeZone),
              review.spend !== null &&
                review.currency !== null &&
                t('merchant.perPerson', { price: formatPrice(review.spend, review.currency) }),
            )}
          </Text>
        </View>
      </View>
    </View>
  );
}

export function ReviewCard({ review, showsSubject = false, children }: ReviewCardProps) {
  const { t } = useTranslation();
  const { getMerchantName } = useFormatters();
  const { text, photos, dishes, reply, rejectionReason } = review;
  const subject = getContentSubject(review);
  const [isCollapsed, setIsCollapsed] = useState(
    review.status === 'published' && text.length > COLLAPSIBLE_TEXT_LENGTH,
  );
  return (
    <Card>
      {showsSubject && (
        <Pressable
          role="link"
          onPress={() => router.push(subject.link)}
          className="-mt-3 min-h-12 flex-row items-center gap-2 border-b border-border active:opacity-60"
        >
          <Text variant="item" numberOfLines={1} className="flex-1">
            {getMerchantName(subject)}
          </Text>
          <Icon icon={ChevronRight} size={18} tone="foreground-muted" />
        </Pressable>
      )}
      <ReviewAuthor review={review} />
      <Text numberOfLines={isCollapsed ? COLLAPSED_LINE_COUNT : undefined}>{text}</Text>
      {isCollapsed && (
        <View className="-my-3 items-start">
          <TextButton label={t('reviews.readMore')} onPress={() => setIsCollapsed(false)} />
        </View>
      )}
      {photos.length > 0 && <PhotoGrid photos={photos} />}
      {dishes.length > 0 && (
        <Text variant="caption">{t('reviews.dishes.recommends', { dishes: joinDetails(...dishes) })}</Text>
      )}
      {reply && <ReviewReply reply={reply} />}
      {rejectionReason && (
        <Notice
          tone="warning"
          message={t('reviews.rejectedBecause', { reason: t(`reviews.rejectionReasons.${rejectionReason}`) })}
        />
      )}
      {children}
    </Card>
  );
}
