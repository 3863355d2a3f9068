import type { Review } from '@tandian/contracts';
import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useFormatters } from '@/hooks/app/useFormatters';

interface ReviewCooldownScreenProps {
  title: string;
  heading: string;
  nextReviewAt: string;
  timeZone?: string;
  ownReview: Review | null;
}

/** Replaces the review form until the next review is allowed. */
export function ReviewCooldownScreen({ title, heading, nextReviewAt, timeZone, ownReview }: ReviewCooldownScreenProps) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  return (
    <Screen title={title}>
      <EmptyState
        icon={CalendarClock}
        title={heading}
        message={t('reviews.nextAllowed', { date: formatDateTime(nextReviewAt, timeZone) })}
        action={
          ownReview
            ? { label: t('reviews.editOwn'), onPress: () => router.replace(`/reviews/${ownReview.id}/edit`) }
            : undefined
        }
      />
    </Screen>
  );
}
