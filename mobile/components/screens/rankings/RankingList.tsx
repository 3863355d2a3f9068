import { formatDistance, getDistanceMeters, type Ranking } from '@tandian/contracts';
import { router } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { OriginNotice } from '@/components/city/OriginNotice';
import { MerchantCover } from '@/components/merchant/MerchantCover';
import { PersonScore } from '@/components/ranking/PersonScore';
import { Card } from '@/components/ui/Card';
import type { Option } from '@/components/ui/ChipGroup';
import { EmptyState } from '@/components/ui/EmptyState';
import { FilterChips } from '@/components/ui/FilterChips';
import { Heading } from '@/components/ui/Heading';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useOrigin } from '@/hooks/cities/useOrigin';
import { joinDetails } from '@/utils/joinDetails';

const NEARBY_RADIUS_METERS = 5000;
/** The value of the "Near me" chip. The other chips have a district as their value. */
const NEARBY = Symbol('nearby');

type RankingEntry = Ranking['entries'][number];

function RankingEntryCard({ entry }: { entry: RankingEntry }) {
  const { getMerchantName } = useFormatters();
  const { origin, isUserPosition } = useOrigin();
  const { merchant, rank } = entry;
  return (
    <Card onPress={() => router.push(`/merchants/${merchant.id}`)} className="flex-row items-center gap-2.5 p-3">
      <Text
        variant="section"
        weight="accent"
        tone={rank <= 3 ? 'foreground' : 'foreground-muted'}
        className="min-w-5 text-center"
      >
        {rank}
      </Text>
      <MerchantCover merchant={merchant} className="h-14 w-14" />
      <View className="flex-1 gap-0.5">
        <View className="flex-row gap-2">
          <View className="flex-1 gap-0.5">
            <Text variant="item">{entry.personLabel}</Text>
            {entry.specialty ? (
              <Text variant="caption" tone="foreground">
                {entry.specialty}
              </Text>
            ) : null}
          </View>
          <PersonScore person={entry} />
        </View>
        <View className="flex-row gap-2">
          <Text variant="caption" className="flex-1">
            {getMerchantName(merchant)}
          </Text>
          <Text variant="caption">
            {isUserPosition ? formatDistance(getDistanceMeters(origin, merchant)) : merchant.district}
          </Text>
        </View>
      </View>
    </Card>
  );
}

/** A filter keeps each person's rank in the city. */
export function RankingList({ ranking }: { ranking: Ranking }) {
  const { t } = useTranslation();
  const { formatDate, getCityName } = useFormatters();
  const { origin } = useOrigin();
  const [area, setArea] = useState<string | typeof NEARBY>();
  const districts = new Set(ranking.entries.flatMap(({ merchant }) => merchant.district ?? []));
  const areaOptions: Option<string | typeof NEARBY>[] = [
    { value: NEARBY, label: t('rankings.nearby') },
    ...Array.from(districts, (district) => ({ value: district, label: district })),
  ];

  function isInArea({ merchant }: RankingEntry): boolean {
    return area === NEARBY ? getDistanceMeters(origin, merchant) <= NEARBY_RADIUS_METERS : merchant.district === area;
  }

  const entries = area === undefined ? ranking.entries : ranking.entries.filter(isInArea);
  return (
    <>
      <View className="gap-1">
        <Heading variant="title">{ranking.title}</Heading>
        <Text variant="caption">
          {joinDetails(
            getCityName({ name: ranking.cityName, nameZh: ranking.cityNameZh }),
            t('rankings.rankedOn', { date: formatDate(ranking.rankedOn) }),
          )}
        </Text>
      </View>
      <Notice message={ranking.criteria} />
      <FilterChips allLabel={t('rankings.wholeCity')} options={areaOptions} value={area} onChange={setArea} />
      {area === NEARBY && <OriginNotice />}
      {entries.map((entry) => (
        <RankingEntryCard key={entry.id} entry={entry} />
      ))}
      {entries.length === 0 && (
        <EmptyState
          icon={MapPin}
          title={t('rankings.noMatch')}
          action={{ label: t('rankings.showWholeCity'), onPress: () => setArea(undefined) }}
        />
      )}
    </>
  );
}
