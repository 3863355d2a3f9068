import { type Film, type FilmInput, filmInputSchema } from '@tandian/contracts';
import { useTranslation } from 'react-i18next';
import { NotFoundScreen } from '@/components/app/NotFoundScreen';
import { PhotoField } from '@/components/media/PhotoField';
import { DeleteButton } from '@/components/ui/form/DeleteButton';
import { FormScreen } from '@/components/ui/form/FormScreen';
import { NumberField } from '@/components/ui/form/NumberField';
import { TextField } from '@/components/ui/form/TextField';
import { PendingScreen } from '@/components/ui/Screen';
import { useSchemaForm } from '@/hooks/app/useSchemaForm';
import { useConsoleMerchant } from '@/hooks/console/useManagedMerchants';
import { useEditedCinemaSetup, useFilmMutations } from '@/hooks/films/useCinemaSetup';

/** Creates a film, or edits `film`. */
export function FilmEditorScreen({ film }: { film?: Film }) {
  const { t } = useTranslation();
  const merchantId = useConsoleMerchant().id;
  const { createFilm, updateFilm, archiveFilm } = useFilmMutations();
  const form = useSchemaForm(filmInputSchema, film ?? { title: '', genre: '', synopsis: '', mediaId: null });
  const { control } = form;

  function saveFilm(body: FilmInput) {
    return film
      ? updateFilm.mutateAsync({ params: { merchantId, filmId: film.id }, body })
      : createFilm.mutateAsync({ params: { merchantId }, body });
  }

  return (
    <FormScreen title={film?.title ?? t('filmConsole.create.films')} form={form} onSubmit={saveFilm}>
      <TextField
        control={control}
        name="title"
        label={t('filmConsole.filmTitle')}
        hint={t('filmConsole.filmTitleHint')}
      />
      <NumberField
        control={control}
        name="durationMinutes"
        label={t('filmConsole.duration')}
        hint={film && t('filmConsole.showtimesUnchanged')}
      />
      <TextField control={control} name="genre" label={t('filmConsole.genre')} />
      <PhotoField control={control} name="mediaId" label={t('filmConsole.poster')} />
      <TextField control={control} name="synopsis" label={t('filmConsole.synopsis')} multiline />
      {film && (
        <DeleteButton
          form={form}
          name={film.title}
          message={t('filmConsole.showtimesUnchanged')}
          isLoading={archiveFilm.isPending}
          onDelete={(options) => archiveFilm.mutate({ params: { merchantId, filmId: film.id } }, options)}
        />
      )}
    </FormScreen>
  );
}

export function EditFilmScreen({ filmId }: { filmId: string }) {
  const query = useEditedCinemaSetup(useConsoleMerchant().id);
  if (!query.data) {
    return <PendingScreen query={query} />;
  }
  const film = query.data.films.find(({ id }) => id === filmId);
  return film ? <FilmEditorScreen film={film} /> : <NotFoundScreen />;
}
