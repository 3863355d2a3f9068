import type { FieldValues } from 'react-hook-form';
import type { FieldProps } from './FieldFrame';
import { TextField } from './TextField';

function parseNumber(text: string): number | null {
  return text.trim() === '' ? null : Number(text.normalize('NFKC'));
}

/** For a number that is too large for a stepper. The value is null while the field is empty. */
export function NumberField<Values extends FieldValues, Output>({
  keyboardType = 'number-pad',
  ...fieldProps
}: FieldProps<Values, Output> & { keyboardType?: 'number-pad' | 'decimal-pad' | 'numbers-and-punctuation' }) {
  return <TextField {...fieldProps} keyboardType={keyboardType} parseText={parseNumber} />;
}
