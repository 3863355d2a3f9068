import type { FieldValues } from 'react-hook-form';
import type { FieldProps } from './FieldFrame';
import { TextField } from './TextField';

/** For a code of letters and digits. */
export function CodeField<Values extends FieldValues, Output>(props: FieldProps<Values, Output>) {
  return <TextField {...props} autoCapitalize="characters" autoCorrect={false} keyboardType="ascii-capable" />;
}
