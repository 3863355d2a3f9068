import { formatDecimalAmount, parseAmount } from '@tandian/contracts';
import { type FieldValues, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '@/hooks/app/useFormatters';
import type { FieldProps } from './FieldFrame';
import { TextField } from './TextField';

/** The value is in minor units: null while the field is empty, and NaN while its text is not an amount. */
export function MoneyField<Values extends FieldValues, Output>({
  currency,
  ...fieldProps
}: FieldProps<Values, Output> & { currency: string; autoFocus?: boolean }) {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const amount: unknown = useWatch({ control: fieldProps.control, name: fieldProps.name });
  // The default range messages would show the limits in minor units.
  const rangeMessages: Record<string, string> = {
    too_small: t('validation.amountTooSmall'),
    too_big: t('validation.amountTooLarge'),
  };
  const formatMessage = t('validation.amount', { example: formatDecimalAmount(8850, currency) });
  return (
    <TextField
      {...fieldProps}
      keyboardType="decimal-pad"
      prefix={formatPrice(0, currency).slice(0, -1)}
      defaultValue={typeof amount === 'number' ? formatDecimalAmount(amount, currency).replace(/\.00$/, '') : ''}
      parseText={(text) => (text.trim() === '' ? null : (parseAmount(text, currency) ?? NaN))}
      describeError={(error) => (Number.isNaN(amount) ? formatMessage : (rangeMessages[error.type] ?? error.message))}
    />
  );
}
