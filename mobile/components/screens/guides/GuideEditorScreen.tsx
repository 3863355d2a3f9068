import {
  cityIdSchema,
  type Guide,
  type GuideEntry,
  type GuideInput,
  guideInputSchema,
  guideSectionSchema,
  MAX_GUIDE_ENTRIES,
} from '@tandian/contracts';
import { router } from 'expo-router';
import { useFieldArray, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PhotoField } from '@/components/media/PhotoField';
import { MerchantEntriesEditor } from '@/components/merchant/MerchantEntriesEditor';
import { FormScreen } from '@/components/ui/form/FormScreen';
import { TextField } from '@/components/ui/form/TextField';
import { Notice } from '@/components/ui/Notice';
import { PendingScreen } from '@/components/ui/Screen';
import { useSchemaForm } from '@/hooks/app/useSchemaForm';
import { useCity } from '@/hooks/cities/useCities';
import { useCreateGuide, useEditedGuide, useUpdateGuide } from '@/hooks/guides/useGuides';
import { showToast } from '@/stores/toastStore';
import { joinDetails } from '@/utils/joinDetails';
import { GuideEntryFields } from './GuideEntryFields';

const EMPTY_GUIDE = {
  title: '',
  subtitle: '',
  coverMediaId: null,
  authorName: '',
  authorTitle: '',
  text: '',
  isPublished: false,
  entries: [],
};
const DEFAULT_ACTIVITY = { minAge: 3, maxAge: 11, setting: 'indoor' } as const;

interface GuideEditorProps {
  title: string;
  guide: Omit<GuideInput, 'entries'> & { entries: GuideEntry[] };
  onSubmit: (input: GuideInput) => Promise<Guide>;
  onSaved?: (guide: Guide) => void;
}

function GuideEditor({ guide, ...screenProps }: GuideEditorProps) {
  const { t } = useTranslation();
  const form = useSchemaForm(guideInputSchema, guide);
  const { control } = form;
  const { errors } = useFormState({ control });
  const { fields, append, remove, swap } = useFieldArray({ control, name: 'entries' });
  const { section } = guide;

  function addEntry(merchantId: string) {
    if (fields.some((field) => field.merchantId === merchantId)) {
      showToast(t('guides.editor.duplicate'));
      return;
    }
    // A venue has no default. Its fields create it when they mount.
    append({
      merchantId,
      note: '',
      activity: section === 'family' ? DEFAULT_ACTIVITY : null,
    });
  }

  return (
    <FormScreen
      {...screenProps}
      form={form}
      submitLabel={t(guide.isPublished ? 'common.save' : 'guides.editor.saveDraft')}
    >
      {guide.isPublished && <Notice message={t('guides.editor.publishedNotice')} />}
      <TextField control={control} name="title" label={t('guides.editor.title')} />
      <TextField control={control} name="subtitle" label={t('guides.editor.subtitle')} />
      <PhotoField control={control} name="coverMediaId" label={t('guides.editor.cover')} />
      <TextField control={control} name="authorName" label={t('guides.editor.authorName')} />
      <TextField control={control} name="authorTitle" label={t('guides.editor.authorTitle')} />
      <TextField control={control} name="text" label={t('guides.editor.text')} multiline />
      <MerchantEntriesEditor
        title={t('guides.editor.entries')}
        addLabel={t('guides.editor.addEntry')}
        cityId={guide.cityId}
        entries={fields}
        initialEntries={guide.entries}
        maxCount={MAX_GUIDE_ENTRIES}
        error={errors.entries}
        renderFields={(index, { currency }) => (
          <GuideEntryFields control={control} index={index} section={section} currency={currency} />
        )}
        onAdd={addEntry}
        onRemove={remove}
        onMoveUp={(index) => swap(index, index - 1)}
      />
    </FormScreen>
  );
}

export function NewGuideScreen(params: { cityId: string; section: string }) {
  const { t } = useTranslation();
  const createGuide = useCreateGuide();
  const cityId = cityIdSchema.catch(useCity().id).parse(params.cityId);
  const section = guideSectionSchema.catch('wedding').parse(params.section);
  return (
    <GuideEditor
      title={joinDetails(t('guides.editor.create'), t(`guides.sections.${section}`))}
      guide={{ ...EMPTY_GUIDE, cityId, section }}
      onSubmit={(body) => createGuide.mutateAsync({ body })}
      onSaved={({ id }) => router.replace(`/admin/guides/${id}`)}
    />
  );
}

export function EditGuideScreen({ guideId }: { guideId: string }) {
  const { t } = useTranslation();
  const query = useEditedGuide(guideId);
  const updateGuide = useUpdateGuide();
  if (!query.data) {
    return <PendingScreen query={query} />;
  }
  return (
    <GuideEditor
      title={t('guides.editor.edit')}
      guide={query.data}
      onSubmit={(body) => updateGuide.mutateAsync({ params: { guideId }, body })}
    />
  );
}
