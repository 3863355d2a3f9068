import { type RankingKind, rankingKindSchema, type RankingSummary } from '@tandian/contracts';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Trophy from 'lucide-react-native/icons/trophy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CityChoiceSheet } from '@/components/city/CityChoiceSheet';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { PagedList } from '@/components/ui/PagedList';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useDeleteRanking, useManagedRankings } from '@/hooks/rankings/useRankings';
import { joinDetails } from '@/utils/joinDetails';

function openEditor(cityId: number, kind: RankingKind): void {
  router.push(`/admin/rankings/edit?cityId=${cityId}&kind=${kind}`);
}

function ManagedRankingCard({ ranking }: { ranking: RankingSummary }) {
  const { t } = useTranslation();
  const { formatDate, getCityName } = useFormatters();
  const deleteRanking = useDeleteRanking();
  const { cityId, kind } = ranking;
  return (
    <Card>
      <View className="gap-1">
        <Text variant="item">{ranking.title}</Text>
        <Text variant="caption">
          {joinDetails(
            t(`rankings.kinds.${kind}`),
            getCityName({ name: ranking.cityName, nameZh: ranking.cityNameZh }),
            formatDate(ranking.rankedOn),
          )}
        </Text>
      </View>
      <View className="flex-row gap-2">
        <Button size="small" variant="muted" label={t('common.edit')} onPress={() => openEditor(cityId, kind)} />
        <ConfirmButton
          size="small"
          label={t('common.delete')}
          isLoading={deleteRanking.isPending}
          needsNetwork
          confirmation={{
            title: t('rankings.editor.deleteTitle'),
            message: t('rankings.editor.deleteMessage'),
            confirmLabel: t('rankings.editor.delete'),
          }}
          onPress={() => deleteRanking.mutate({ params: { cityId, kind } })}
        />
      </View>
    </Card>
  );
}

export function ManagedRankingsScreen() {
  const { t } = useTranslation();
  const rankings = useManagedRankings();
  const [isCreating, setIsCreating] = useState(false);
  return (
    <ScreenFrame
      title={t('admin.tools.rankings')}
      footer={<Button icon={Plus} label={t('rankings.editor.create')} onPress={() => setIsCreating(true)} />}
    >
      <PagedList
        query={rankings}
        renderItem={(ranking) => <ManagedRankingCard ranking={ranking} />}
        empty={{ icon: Trophy, title: t('rankings.editor.empty'), message: t('rankings.editor.emptyHint') }}
      />
      {isCreating && (
        <CityChoiceSheet<RankingKind>
          title={t('rankings.editor.chooseScope')}
          kindOptions={rankingKindSchema.options.map((value) => ({ value, label: t(`rankings.kinds.${value}`) }))}
          initialKind="stylist"
          onSelect={openEditor}
          onClose={() => setIsCreating(false)}
        />
      )}
    </ScreenFrame>
  );
}
