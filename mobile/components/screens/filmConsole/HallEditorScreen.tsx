import { type Hall, type HallInput, hallInputSchema, SEAT_CELL } from '@tandian/contracts';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { NotFoundScreen } from '@/components/app/NotFoundScreen';
import { DeleteButton } from '@/components/ui/form/DeleteButton';
import { FormScreen } from '@/components/ui/form/FormScreen';
import { TextField } from '@/components/ui/form/TextField';
import { Notice } from '@/components/ui/Notice';
import { PendingScreen } from '@/components/ui/Screen';
import { useSchemaForm } from '@/hooks/app/useSchemaForm';
import { useConsoleMerchant } from '@/hooks/console/useManagedMerchants';
import { useEditedCinemaSetup, useHallMutations } from '@/hooks/films/useCinemaSetup';
import { HallLayoutInput } from './HallLayoutInput';

const DEFAULT_LAYOUT = Array.from({ length: 6 }, () => SEAT_CELL.repeat(10));

/** Creates a hall, or edits `hall`. */
export function HallEditorScreen({ hall }: { hall?: Hall }) {
  const { t } = useTranslation();
  const merchantId = useConsoleMerchant().id;
  const { createHall, updateHall, archiveHall } = useHallMutations();
  const form = useSchemaForm(hallInputSchema, hall ?? { name: '', layout: DEFAULT_LAYOUT });
  const { field, fieldState } = useController({ control: form.control, name: 'layout' });

  function saveHall(body: HallInput) {
    return hall
      ? updateHall.mutateAsync({ params: { merchantId, hallId: hall.id }, body })
      : createHall.mutateAsync({ params: { merchantId }, body });
  }

  return (
    <FormScreen title={hall?.name ?? t('filmConsole.create.halls')} form={form} onSubmit={saveHall}>
      <TextField control={form.control} name="name" label={t('filmConsole.hallName')} />
      {hall && <Notice message={t('filmConsole.showtimesUnchanged')} />}
      {fieldState.error?.message ? <Notice tone="danger" message={fieldState.error.message} /> : null}
      <HallLayoutInput value={field.value} onChange={field.onChange} />
      {hall && (
        <DeleteButton
          form={form}
          name={hall.name}
          message={t('filmConsole.showtimesUnchanged')}
          isLoading={archiveHall.isPending}
          onDelete={(options) => archiveHall.mutate({ params: { merchantId, hallId: hall.id } }, options)}
        />
      )}
    </FormScreen>
  );
}

export function EditHallScreen({ hallId }: { hallId: string }) {
  const query = useEditedCinemaSetup(useConsoleMerchant().id);
  if (!query.data) {
    return <PendingScreen query={query} />;
  }
  const hall = query.data.halls.find(({ id }) => id === hallId);
  return hall ? <HallEditorScreen hall={hall} /> : <NotFoundScreen />;
}
