import { type FilmCinema, formatDistance } from '@tandian/contracts';
import { router } from 'expo-router';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { OriginNotice } from '@/components/city/OriginNotice';
import { FilmSummary } from '@/components/film/FilmSummary';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { PendingScreen, Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useFilmCinemas } from '@/hooks/films/useFilms';
import { joinDetails } from '@/utils/joinDetails';

function CinemaCard({ cinema }: { cinema: FilmCinema }) {
  const { t } = useTranslation();
  const { formatDateTime, formatPrice, getMerchantName } = useFormatters();
  const { id, filmId, distanceMeters } = cinema;
  return (
    <Card className="gap-1" onPress={() => router.push(`/merchants/${id}/showtimes?filmId=${filmId}`)}>
      <View className="flex-row items-center gap-2">
        <Text variant="item" className="flex-1">
          {getMerchantName(cinema)}
        </Text>
        <Badge tone="accent" label={t('films.fromPrice', { price: formatPrice(cinema.minPrice, cinema.currency) })} />
      </View>
      <Text variant="caption">
        {joinDetails(distanceMeters !== null && formatDistance(distanceMeters), cinema.address)}
      </Text>
      <Text variant="caption" tone="foreground">
        {t('films.nextShowtime', { time: formatDateTime(cinema.nextStartsAt, cinema.timeZone) })}
      </Text>
    </Card>
  );
}

export function FilmScreen({ filmId }: { filmId: string }) {
  const { t } = useTranslation();
  const query = useFilmCinemas(filmId);
  if (!query.data) {
    return <PendingScreen title={t('films.title')} query={query} />;
  }
  const { film, cinemas } = query.data;
  return (
    <Screen title={t('films.title')} query={query}>
      <FilmSummary film={film} />
      {film.synopsis ? <Text>{film.synopsis}</Text> : null}
      <Section title={t('films.chooseCinema')}>
        <OriginNotice />
        {cinemas.map((cinema) => (
          <CinemaCard key={cinema.filmId} cinema={cinema} />
        ))}
        {cinemas.length === 0 && (
          <EmptyState icon={Clapperboard} title={t('films.noShowtimes')} message={t('films.checkLater')} />
        )}
      </Section>
    </Screen>
  );
}
