import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { type FieldValues, type UseFormReturn, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { RequestError } from '@/http/requestError';
import { navigateBack } from '@/utils/navigateBack';
import { Button } from '../Button';
import { Screen } from '../Screen';
import { Text } from '../Text';
import { DiscardGuard } from './DiscardGuard';

interface FormScreenProps<Values extends FieldValues, Output, Result> {
  title: string;
  form: UseFormReturn<Values, unknown, Output>;
  submitLabel?: string;
  /** Returns a mutation's `mutateAsync`. If it fails, the input stays and the mutation reports the error. */
  onSubmit: (values: Output) => Promise<Result>;
  /** The default navigates back. */
  onSaved?: (result: Result) => void;
  headerRight?: ReactNode;
  children: ReactNode;
}

/** An editor with a pinned submit button, which asks before unsaved input is discarded. */
export function FormScreen<Values extends FieldValues, Output, Result>({
  form,
  submitLabel,
  onSubmit,
  onSaved = navigateBack,
  children,
  ...screenProps
}: FormScreenProps<Values, Output, Result>) {
  const { t } = useTranslation();
  const { isDirty, isSubmitting, errors } = useFormState({ control: form.control });
  const [saved, setSaved] = useState<{ result: Result }>();
  const handleSaved = useEffectEvent(onSaved);

  // An effect, because the discard guard must be inactive before the screen closes.
  useEffect(() => {
    if (saved) {
      handleSaved(saved.result);
    }
  }, [saved]);

  async function submitValues(values: Output) {
    try {
      setSaved({ result: await onSubmit(values) });
    } catch (error) {
      if (!(error instanceof RequestError)) {
        throw error;
      }
    }
  }

  const footer = (
    <>
      {Object.keys(errors).length > 0 && (
        <Text variant="caption" tone="danger" className="text-center">
          {t('common.checkFields')}
        </Text>
      )}
      <Button
        label={submitLabel ?? t('common.save')}
        isLoading={isSubmitting || saved !== undefined}
        needsNetwork
        onPress={() => void form.handleSubmit(submitValues)()}
      />
    </>
  );
  return (
    <Screen {...screenProps} footer={footer}>
      {children}
      <DiscardGuard isActive={isDirty && !saved} />
    </Screen>
  );
}
