import type { NowShowingFilm } from '@tandian/contracts';
import { router } from 'expo-router';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FilmSummary } from '@/components/film/FilmSummary';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Heading } from '@/components/ui/Heading';
import { QueryView } from '@/components/ui/QueryView';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useCity } from '@/hooks/cities/useCities';
import { useNowShowingFilms } from '@/hooks/films/useFilms';

function NowShowingCard({ film }: { film: NowShowingFilm }) {
  const { t } = useTranslation();
  const price = useFormatters().formatPrice(film.minPrice, useCity().currency);
  return (
    <Card className="p-2.5" onPress={() => router.push(`/films/${film.id}`)}>
      <FilmSummary film={film}>
        {film.synopsis ? (
          <Text variant="caption" tone="foreground" numberOfLines={2}>
            {film.synopsis}
          </Text>
        ) : null}
        <View className="flex-row items-center gap-2">
          <Badge tone="accent" label={t('films.fromPrice', { price })} />
          <Text variant="caption">{t('films.cinemaCount', { count: film.cinemaCount })}</Text>
        </View>
      </FilmSummary>
    </Card>
  );
}

export function NowShowingScreen() {
  const { t } = useTranslation();
  const city = useCity();
  const cityName = useFormatters().getCityName(city);
  const query = useNowShowingFilms(city.id);
  return (
    <Screen title={t('films.title')} query={query}>
      <Heading variant="title" accent={t('films.accent')}>
        {t('films.heading')}
      </Heading>
      <QueryView query={query}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              icon={Clapperboard}
              title={t('films.emptyTitle', { city: cityName })}
              message={t('films.checkLater')}
            />
          ) : (
            items.map((film) => <NowShowingCard key={film.id} film={film} />)
          )
        }
      </QueryView>
      <RowGroup>
        <Row icon={MapPin} title={t('films.browseCinemas')} onPress={() => router.push('/categories/film')} />
      </RowGroup>
    </Screen>
  );
}
