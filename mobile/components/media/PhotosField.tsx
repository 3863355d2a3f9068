import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { FieldProps } from '@/components/ui/form/FieldFrame';
import { PhotosInput } from './PhotosInput';

/** Picks and uploads several photos. The submitted value is an array of media ids. */
export function PhotosField<Values extends FieldValues, Output>({
  control,
  name,
  ...inputProps
}: FieldProps<Values, Output> & { maxCount: number }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  // The error of an array element gives the array itself no message.
  const error = fieldState.error && (fieldState.error.message ?? t('validation.invalid'));
  return <PhotosInput {...inputProps} values={field.value ?? []} error={error} onChange={field.onChange} />;
}
