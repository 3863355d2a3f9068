import { type FieldValues, useController } from 'react-hook-form';
import { ChipGroup, type Option } from '../ChipGroup';
import { FieldFrame, type FieldProps } from './FieldFrame';

export function ChoiceField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  options,
}: FieldProps<Values, Output> & { options: Option<unknown>[] }) {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      <ChipGroup options={options} value={field.value} onChange={field.onChange} />
    </FieldFrame>
  );
}
