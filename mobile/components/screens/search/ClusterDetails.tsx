import type { MapCluster } from '@tandian/contracts';
import SearchX from 'lucide-react-native/icons/search-x';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { MerchantCard } from '@/components/merchant/MerchantCard';
import { Heading } from '@/components/ui/Heading';
import { IconButton } from '@/components/ui/IconButton';
import { PagedList } from '@/components/ui/PagedList';
import { QueryView } from '@/components/ui/QueryView';
import { BottomInsetContext } from '@/components/ui/ScreenFrame';
import { type SearchCriteria, useMapMerchants } from '@/hooks/search/useSearch';

const LIST_HEIGHT_FRACTION = 0.45;

interface ClusterDetailsProps {
  cluster: MapCluster;
  criteria: SearchCriteria;
  onClose: () => void;
}

/** The card of one merchant, or the list of those that share a position. */
export function ClusterDetails({ cluster: { count, bounds }, criteria, onClose }: ClusterDetailsProps) {
  const { t } = useTranslation();
  const height = useWindowDimensions().height * LIST_HEIGHT_FRACTION;
  const merchants = useMapMerchants(criteria, bounds);
  if (count === 1) {
    return (
      <View className="rounded-2xl bg-surface">
        <QueryView query={merchants}>{([merchant]) => merchant && <MerchantCard merchant={merchant} />}</QueryView>
      </View>
    );
  }
  return (
    <View className="overflow-hidden rounded-2xl border border-border bg-background" style={{ height }}>
      <View className="flex-row items-center justify-between gap-3 pl-4 pr-1 pt-1">
        <Heading className="shrink">{t('search.placesHere', { count })}</Heading>
        <IconButton icon={X} variant="plain" label={t('common.close')} onPress={onClose} />
      </View>
      <BottomInsetContext value={0}>
        <PagedList
          query={merchants}
          renderItem={(merchant) => <MerchantCard merchant={merchant} />}
          empty={{ icon: SearchX, title: t('search.noMatch') }}
        />
      </BottomInsetContext>
    </View>
  );
}
