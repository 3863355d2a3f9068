import { type FieldValues, useController } from 'react-hook-form';
import { Stepper } from '../Stepper';
import { FieldFrame, type FieldProps } from './FieldFrame';

export function StepperField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  ...range
}: FieldProps<Values, Output> & { min: number; max: number; step?: number }) {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message} isInline>
      <Stepper {...range} label={label} value={field.value} onChange={field.onChange} />
    </FieldFrame>
  );
}
