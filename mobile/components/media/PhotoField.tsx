import { type FieldValues, useController } from 'react-hook-form';
import type { FieldProps } from '@/components/ui/form/FieldFrame';
import { PhotosInput } from './PhotosInput';

/** Picks and uploads one photo. The submitted value is a media id or null. */
export function PhotoField<Values extends FieldValues, Output>({
  control,
  name,
  ...inputProps
}: FieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <PhotosInput
      {...inputProps}
      values={field.value ? [field.value] : []}
      maxCount={1}
      error={fieldState.error?.message}
      onChange={([value]) => field.onChange(value ?? null)}
    />
  );
}
