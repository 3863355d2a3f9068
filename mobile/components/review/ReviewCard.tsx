import type { Review } from '@tandian/contracts';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Stars } from '@/components/ui/Stars';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { useFormatters } from '@/hooks/app/useFormatters';
import { joinDetails } from '@/utils/joinDetails';

const COLLAPSIBLE_TEXT_LENGTH = 240;
const COLLAPSED_LINE_COUNT = 5;

/** `children` are the actions under the text. */
export function ReviewCard({ review, children }: { review: Review; children?: ReactNode }) {
  const { t } = useTranslation();
  const { formatDay, formatPrice } = useFormatters();
  const { status, spend, rejectionReason } = review;
  const [isCollapsed, setIsCollapsed] = useState(
    status === 'published' && review.text.length > COLLAPSIBLE_TEXT_LENGTH,
  );
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <Avatar name={review.nickname} />
        <View className="flex-1">
          <Text weight="semibold" numberOfLines={1}>
            {review.nickname}
          </Text>
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Stars rating={review.stars} size={13} />
            <Text variant="caption">
              {joinDetails(
                formatDay(review.createdAt, review.merchant.timeZone),
                spend !== null && t('merchant.perPerson', { price: formatPrice(spend, review.currency) }),
              )}
            </Text>
          </View>
        </View>
        {status !== 'published' && (
          <Badge label={t(`reviews.status.${status}`)} tone={status === 'pending' ? 'warning' : 'danger'} />
        )}
      </View>
      <Text numberOfLines={isCollapsed ? COLLAPSED_LINE_COUNT : undefined}>{review.text}</Text>
      {isCollapsed && (
        <View className="-my-3 items-start">
          <TextButton label={t('reviews.readMore')} onPress={() => setIsCollapsed(false)} />
        </View>
      )}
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
