import { router } from 'expo-router';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FeedStatus } from '@/components/recommendation/FeedStatus';
import { RecommendationCard } from '@/components/recommendation/RecommendationCard';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { useRecommendations } from '@/hooks/recommendations/useRecommendations';
import { useBrowsingHistoryStore } from '@/stores/recommendationStore';

export function ForYouScreen() {
  const { t } = useTranslation();
  const [initialViewedIds] = useState(() => useBrowsingHistoryStore.getState().viewedIds);
  const { items, query, isEnabled } = useRecommendations(initialViewedIds);
  return (
    <Screen
      title={t('recommendations.title')}
      query={isEnabled ? query : undefined}
      headerRight={
        <IconButton
          icon={SlidersHorizontal}
          label={t('recommendations.settings.title')}
          onPress={() => router.push('/settings/personalization')}
        />
      }
    >
      {items.map((item) => (
        <RecommendationCard key={item.id} merchant={item} />
      ))}
      {items.length === 0 && <FeedStatus query={query} isEnabled={isEnabled} />}
    </Screen>
  );
}
