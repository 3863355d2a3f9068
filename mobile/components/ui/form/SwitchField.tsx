import { type FieldValues, useController } from 'react-hook-form';
import { RowGroup } from '../RowGroup';
import { SwitchRow } from '../SwitchRow';
import type { FieldProps } from './FieldFrame';

export function SwitchField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
}: FieldProps<Values, Output>) {
  const { field } = useController({ control, name });
  return (
    <RowGroup>
      <SwitchRow title={label} subtitle={hint} value={field.value} onChange={field.onChange} />
    </RowGroup>
  );
}
