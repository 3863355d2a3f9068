import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { HorizontalScroll } from '@/components/ui/HorizontalScroll';
import { Section } from '@/components/ui/Section';
import { useRecommendations } from '@/hooks/recommendations/useRecommendations';
import { useBrowsingHistoryStore } from '@/stores/recommendationStore';
import { FeedStatus } from './FeedStatus';
import { RecommendationCard } from './RecommendationCard';

const CARD_COUNT = 6;

export function ForYouSection() {
  const { t } = useTranslation();
  const { items, ...status } = useRecommendations(useBrowsingHistoryStore((state) => state.viewedIds));
  const hasItems = items.length > 0;
  return (
    <Section
      title={t('recommendations.heading')}
      accent={t('recommendations.headingAccent')}
      action={hasItems ? { label: t('common.seeAll'), onPress: () => router.push('/for-you') } : undefined}
    >
      {hasItems ? (
        <HorizontalScroll>
          {items.slice(0, CARD_COUNT).map((item) => (
            <RecommendationCard key={item.id} merchant={item} isCompact />
          ))}
        </HorizontalScroll>
      ) : (
        <FeedStatus {...status} />
      )}
    </Section>
  );
}
