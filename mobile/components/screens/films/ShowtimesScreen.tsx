import {
  type CinemaSchedule,
  formatTime,
  getWeekdayIndex,
  type Showtime,
  toInstant,
  WEEKDAY_NAMES,
} from '@tandian/contracts';
import { router } from 'expo-router';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FilmSummary } from '@/components/film/FilmSummary';
import { Card } from '@/components/ui/Card';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { EmptyState } from '@/components/ui/EmptyState';
import { HorizontalScroll } from '@/components/ui/HorizontalScroll';
import { Price } from '@/components/ui/Price';
import { Row } from '@/components/ui/Row';
import { PendingScreen, Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useLocale } from '@/hooks/app/useLocale';
import { useCinemaSchedule } from '@/hooks/films/useFilms';
import { joinDetails } from '@/utils/joinDetails';

function ShowtimeRow({ showtime, merchant }: { showtime: Showtime; merchant: CinemaSchedule['merchant'] }) {
  const { t } = useTranslation();
  const { formatLocalTime } = useFormatters();
  const freeCount = showtime.seatCount - showtime.takenCount;
  return (
    <Row
      title={`${formatTime(showtime.startsAt, merchant.timeZone)} – ${formatLocalTime(showtime.endsAt, merchant.timeZone)}`}
      subtitle={joinDetails(
        showtime.hallName,
        freeCount > 0 ? t('films.seatsLeft', { count: freeCount }) : t('films.soldOut'),
      )}
      trailing={<Price amount={showtime.price} currency={merchant.currency} variant="item" />}
      onPress={freeCount > 0 ? () => router.push(`/showtimes/${showtime.id}`) : undefined}
    />
  );
}

/** A cinema's showtimes, for one film when `filmId` is given. */
export function ShowtimesScreen({ merchantId, filmId }: { merchantId: string; filmId?: string }) {
  const { t } = useTranslation();
  const { formatDay, getMerchantName } = useFormatters();
  const weekdayNames = WEEKDAY_NAMES[useLocale()];
  const [chosenDate, setChosenDate] = useState<string>();
  const query = useCinemaSchedule(merchantId, { date: chosenDate, filmId });
  if (!query.data) {
    return <PendingScreen query={query} />;
  }
  const { merchant, date, dates, films } = query.data;
  const dateOptions = dates.map((value) => ({
    value,
    label: joinDetails(
      formatDay(toInstant(value, '12:00', merchant.timeZone), merchant.timeZone),
      weekdayNames[getWeekdayIndex(value)],
    ),
  }));
  return (
    <Screen title={getMerchantName(merchant)} query={query}>
      <HorizontalScroll>
        <ChipGroup options={dateOptions} value={chosenDate ?? date} onChange={setChosenDate} />
      </HorizontalScroll>
      {query.isPlaceholderData ? (
        <Skeleton />
      ) : (
        films.map((film) => (
          <Card key={film.id} className="pb-0">
            <FilmSummary film={film} />
            <View>
              {film.showtimes.map((showtime) => (
                <ShowtimeRow key={showtime.id} showtime={showtime} merchant={merchant} />
              ))}
            </View>
          </Card>
        ))
      )}
      {films.length === 0 && (
        <EmptyState icon={Clapperboard} title={t('films.noShowtimes')} message={t('films.checkLater')} />
      )}
    </Screen>
  );
}
