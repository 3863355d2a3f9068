import { type CategoryId, type RankingKind, rankingKindSchema } from '@tandian/contracts';
import { router } from 'expo-router';
import Trophy from 'lucide-react-native/icons/trophy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { SegmentTabs } from '@/components/ui/SegmentTabs';
import { useRanking } from '@/hooks/rankings/useRankings';
import { RankingList } from './RankingList';
import { type RankingRouteParams, useRankingKey } from './useRankingKey';

const CATEGORY_IDS: Record<RankingKind, CategoryId> = { stylist: 'hair', designer: 'home_decoration' };

export function RankingsScreen(params: RankingRouteParams) {
  const { t } = useTranslation();
  const { cityId, kind: initialKind } = useRankingKey(params);
  const [kind, setKind] = useState(initialKind);
  const query = useRanking({ cityId, kind });
  return (
    <Screen title={t('rankings.title')} query={query}>
      <View className="-mx-4 -mt-2">
        <SegmentTabs
          options={rankingKindSchema.options.map((value) => ({ value, label: t(`rankings.kinds.${value}`) }))}
          value={kind}
          onChange={setKind}
        />
      </View>
      <QueryView query={query}>
        {({ ranking }) =>
          ranking && ranking.entries.length > 0 ? (
            <RankingList key={ranking.id} ranking={ranking} />
          ) : (
            <EmptyState
              icon={Trophy}
              title={t('rankings.empty')}
              action={{
                label: t(`rankings.browse.${kind}`),
                onPress: () => router.push(`/categories/${CATEGORY_IDS[kind]}`),
              }}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
