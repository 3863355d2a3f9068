import type { ReactNode } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { Text } from '../Text';

/** The props that bind a field to a form from `useSchemaForm`. */
export interface FieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
}

interface FieldFrameProps {
  label: string;
  hint?: string;
  error?: string;
  /** Puts the control beside the label instead of under it. */
  isInline?: boolean;
  children: ReactNode;
}

export function FieldFrame({ label, hint, error, isInline = false, children }: FieldFrameProps) {
  return (
    <View className="gap-1.5">
      {isInline ? (
        <View className="min-h-11 flex-row items-center justify-between gap-3">
          <Text weight="medium" className="flex-1">
            {label}
          </Text>
          {children}
        </View>
      ) : (
        <>
          <Text variant="caption" weight="medium" tone="foreground">
            {label}
          </Text>
          {children}
        </>
      )}
      {error ? (
        <Text role="alert" aria-live="polite" variant="caption" tone="danger">
          {error}
        </Text>
      ) : null}
      {hint ? <Text variant="caption">{hint}</Text> : null}
    </View>
  );
}
