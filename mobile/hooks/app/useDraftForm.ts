import { useEffect, useState } from 'react';
import { type DefaultValues, type FieldValues, useFormState, useWatch } from 'react-hook-form';
import type { z } from 'zod';
import { deleteDraft, getDraft, saveDraft } from '@/stores/draftStore';
import { useSchemaForm } from './useSchemaForm';

interface DraftOptions<Input> {
  key: string;
  /** The shape of unfinished input. A stored draft that does not match is ignored. */
  schema: z.ZodType<DefaultValues<Input>>;
}

/** A `useSchemaForm` that stores its values on the phone after each change. Call `deleteDraft` after submitting. */
export function useDraftForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<NoInfer<Input>>,
  { key, schema: draftSchema }: DraftOptions<NoInfer<Input>>,
) {
  const [restoredValues] = useState(() => draftSchema.safeParse(getDraft(key)).data);
  const form = useSchemaForm(schema, restoredValues ?? defaultValues);
  const values = useWatch({ control: form.control });
  const { isDirty } = useFormState({ control: form.control });

  useEffect(() => {
    if (isDirty) {
      saveDraft(key, form.getValues());
      // Stored input is not lost on leaving, so the form is no longer dirty.
      form.resetDefaultValues(form.getValues());
    }
  }, [form, key, isDirty, values]);

  return { form, isRestored: restoredValues !== undefined, deleteDraft: () => deleteDraft(key) };
}
