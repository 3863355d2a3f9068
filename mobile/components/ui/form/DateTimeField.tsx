import { type FieldValues, useController } from 'react-hook-form';
import { DateTimeInput, type DateTimeInputProps } from '../DateTimeInput';
import { FieldFrame, type FieldProps } from './FieldFrame';

/** The value is `YYYY-MM-DD` or `HH:mm`, and needs a default. */
export function DateTimeField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  ...pickerProps
}: FieldProps<Values, Output> & Pick<DateTimeInputProps, 'mode' | 'minimumDate' | 'maximumDate'>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message} isInline>
      <DateTimeInput {...pickerProps} label={label} value={field.value} onChange={field.onChange} />
    </FieldFrame>
  );
}
