import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { navigateBack } from '@/utils/navigateBack';
import { ConfirmButton } from '../ConfirmButton';

interface DeleteButtonProps<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  /** Names the entry in the confirmation. */
  name: string;
  message: string;
  isLoading: boolean;
  /** Calls a mutation's `mutate` with these options. */
  onDelete: (options: { onSuccess: () => void }) => void;
}

/** Deletes the entry that a `FormScreen` edits, and closes the screen. */
export function DeleteButton<Values extends FieldValues, Output>({
  form,
  name,
  message,
  isLoading,
  onDelete,
}: DeleteButtonProps<Values, Output>) {
  const { t } = useTranslation();

  function deleteEntry() {
    // A form that is not dirty closes without the discard question.
    form.reset(form.getValues());
    onDelete({ onSuccess: navigateBack });
  }

  return (
    <ConfirmButton
      label={t('common.delete')}
      isLoading={isLoading}
      needsNetwork
      confirmation={{ title: t('common.remove', { name }), message, confirmLabel: t('common.delete') }}
      onPress={deleteEntry}
    />
  );
}
