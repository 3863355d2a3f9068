import { type CinemaSetup, dateSchema, showtimeInputSchema, toInstant, toLocalDate } from '@tandian/contracts';
import { router } from 'expo-router';
import Armchair from 'lucide-react-native/icons/armchair';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { FormScreen } from '@/components/ui/form/FormScreen';
import { InstantField } from '@/components/ui/form/InstantField';
import { MoneyField } from '@/components/ui/form/MoneyField';
import { OptionRow } from '@/components/ui/OptionRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { PendingScreen, Screen } from '@/components/ui/Screen';
import { useSchemaForm } from '@/hooks/app/useSchemaForm';
import { useConsoleMerchant } from '@/hooks/console/useManagedMerchants';
import { useCinemaSetup, useCreateShowtime } from '@/hooks/films/useCinemaSetup';
import { getServerTime } from '@/http/serverClock';

const DEFAULT_START_TIME = '19:30';

function ShowtimeForm({ setup: { films, halls }, date }: { setup: CinemaSetup; date?: string }) {
  const { t } = useTranslation();
  const { id: merchantId, timeZone, currency } = useConsoleMerchant();
  const createShowtime = useCreateShowtime();
  const startDate = dateSchema.safeParse(date).data ?? toLocalDate(getServerTime(), timeZone);
  const form = useSchemaForm(showtimeInputSchema, {
    filmId: films[0]?.id,
    hallId: halls[0]?.id,
    startsAt: toInstant(startDate, DEFAULT_START_TIME, timeZone).toISOString(),
  });
  const { control } = form;
  const { field: filmField } = useController({ control, name: 'filmId' });
  const { field: hallField } = useController({ control, name: 'hallId' });
  return (
    <FormScreen
      title={t('filmConsole.create.showtimes')}
      form={form}
      onSubmit={(body) => createShowtime.mutateAsync({ params: { merchantId }, body })}
    >
      <RowGroup>
        <OptionRow
          icon={Clapperboard}
          title={t('filmConsole.film')}
          options={films.map(({ id, title }) => ({ value: id, label: title }))}
          value={filmField.value}
          onChange={filmField.onChange}
        />
        <OptionRow
          icon={Armchair}
          title={t('filmConsole.hall')}
          options={halls.map(({ id, name }) => ({ value: id, label: name }))}
          value={hallField.value}
          onChange={hallField.onChange}
        />
      </RowGroup>
      <Card>
        <InstantField control={control} name="startsAt" label={t('filmConsole.startsAt')} timeZone={timeZone} />
      </Card>
      <MoneyField control={control} name="price" label={t('filmConsole.price')} currency={currency} />
    </FormScreen>
  );
}

export function NewShowtimeScreen({ date }: { date?: string }) {
  const { t } = useTranslation();
  const merchantId = useConsoleMerchant().id;
  const query = useCinemaSetup(merchantId);
  if (!query.data) {
    return <PendingScreen query={query} />;
  }
  const setup = query.data;
  const emptyCollection = (['films', 'halls'] as const).find((collection) => setup[collection].length === 0);
  if (!emptyCollection) {
    return <ShowtimeForm setup={setup} date={date} />;
  }
  return (
    <Screen title={t('filmConsole.create.showtimes')}>
      <EmptyState
        icon={Clapperboard}
        title={t('filmConsole.setupHint')}
        action={{
          label: t(`filmConsole.create.${emptyCollection}`),
          onPress: () => router.push(`/console/${merchantId}/${emptyCollection}/new`),
        }}
      />
    </Screen>
  );
}
