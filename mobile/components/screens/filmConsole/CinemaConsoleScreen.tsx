import { addDays, countSeats, SHOWTIME_HORIZON_DAYS, toLocalDate } from '@tandian/contracts';
import { router } from 'expo-router';
import Armchair from 'lucide-react-native/icons/armchair';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FilmSummary } from '@/components/film/FilmSummary';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DateSelector } from '@/components/ui/DateSelector';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { SegmentTabs } from '@/components/ui/SegmentTabs';
import { useConsoleMerchant } from '@/hooks/console/useManagedMerchants';
import { useCinemaSetup } from '@/hooks/films/useCinemaSetup';
import { getServerTime } from '@/http/serverClock';
import { DaySchedule } from './DaySchedule';

const TABS = ['showtimes', 'films', 'halls'] as const;

function FilmList() {
  const { t } = useTranslation();
  const merchantId = useConsoleMerchant().id;
  const query = useCinemaSetup(merchantId);
  return (
    <QueryView query={query}>
      {({ films }) =>
        films.length === 0 ? (
          <EmptyState icon={Clapperboard} title={t('filmConsole.noFilms')} message={t('filmConsole.setupHint')} />
        ) : (
          films.map((film) => (
            <Card
              key={film.id}
              className="p-2.5"
              onPress={() => router.push(`/console/${merchantId}/films/${film.id}`)}
            >
              <FilmSummary film={film} />
            </Card>
          ))
        )
      }
    </QueryView>
  );
}

function HallList() {
  const { t } = useTranslation();
  const merchantId = useConsoleMerchant().id;
  const query = useCinemaSetup(merchantId);
  return (
    <QueryView query={query}>
      {({ halls }) =>
        halls.length === 0 ? (
          <EmptyState icon={Armchair} title={t('filmConsole.noHalls')} message={t('filmConsole.setupHint')} />
        ) : (
          <RowGroup>
            {halls.map(({ id, name, layout }) => (
              <Row
                key={id}
                icon={Armchair}
                title={name}
                value={t('filmConsole.seatCount', { count: countSeats(layout) })}
                onPress={() => router.push(`/console/${merchantId}/halls/${id}`)}
              />
            ))}
          </RowGroup>
        )
      }
    </QueryView>
  );
}

export function CinemaConsoleScreen() {
  const { t } = useTranslation();
  const { id: merchantId, timeZone } = useConsoleMerchant();
  const today = toLocalDate(getServerTime(), timeZone);
  const [tab, setTab] = useState<(typeof TABS)[number]>('showtimes');
  const [date, setDate] = useState(today);
  const editorQuery = tab === 'showtimes' ? `?date=${date}` : '';
  return (
    <Screen
      title={t('filmConsole.title')}
      footer={
        <Button
          icon={Plus}
          label={t(`filmConsole.create.${tab}`)}
          onPress={() => router.push(`/console/${merchantId}/${tab}/new${editorQuery}`)}
        />
      }
    >
      <View className="-mx-4">
        <SegmentTabs
          options={TABS.map((value) => ({ value, label: t(`filmConsole.tabs.${value}`) }))}
          value={tab}
          onChange={setTab}
        />
      </View>
      {tab === 'showtimes' && (
        <>
          <DateSelector
            today={today}
            value={date}
            onChange={setDate}
            maximumDate={addDays(today, SHOWTIME_HORIZON_DAYS)}
          />
          <DaySchedule key={date} date={date} today={today} onCopied={setDate} />
        </>
      )}
      {tab === 'films' && <FilmList />}
      {tab === 'halls' && <HallList />}
    </Screen>
  );
}
