import { useState } from 'react';
import { type FieldError, type FieldValues, useController } from 'react-hook-form';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { Text } from '../Text';
import { TextInput, type TextInputProps } from '../TextInput';
import { FieldFrame, type FieldProps } from './FieldFrame';

interface TextFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output>, TextInputProps {
  prefix?: string;
  /** Wraps one sentence over several lines. The return key ends editing. */
  wrapsText?: boolean;
  /** Converts the text to the form's value. `defaultValue` then gives the initial text. */
  parseText?: (text: string) => unknown;
  describeError?: (error: FieldError) => string | undefined;
}

const WRAPPING_PROPS: TextInputProps = { multiline: true, submitBehavior: 'blurAndSubmit', className: 'py-3' };

/** The input is uncontrolled. To show a value that code has set, remount the field with a new `key`. */
export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  prefix,
  wrapsText = false,
  parseText = String,
  describeError = (error) => error.message,
  defaultValue,
  ...inputProps
}: TextFieldProps<Values, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const [initialText] = useState(defaultValue ?? String(value ?? ''));
  return (
    <FieldFrame label={label} hint={hint} error={error && describeError(error)}>
      <View
        className={twMerge(
          'min-h-[52px] flex-row items-center gap-2 rounded-2xl border bg-surface px-4',
          error ? 'border-danger' : 'border-border',
        )}
      >
        {prefix ? <Text tone="foreground-muted">{prefix}</Text> : null}
        <TextInput
          ref={ref}
          aria-label={label}
          defaultValue={initialText}
          onChangeText={(text) => onChange(parseText(text))}
          onBlur={onBlur}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          className={inputProps.multiline ? 'min-h-32 py-3' : undefined}
          {...(wrapsText && WRAPPING_PROPS)}
          {...inputProps}
        />
      </View>
    </FieldFrame>
  );
}
