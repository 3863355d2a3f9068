import { formatTime, toInstant, toLocalDate } from '@tandian/contracts';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateTimeInput } from '../DateTimeInput';
import { FieldFrame, type FieldProps } from './FieldFrame';

/** A date and a time in `timeZone`. The value is an ISO instant, and needs a default. */
export function InstantField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  timeZone,
}: FieldProps<Values, Output> & { timeZone: string }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const date = toLocalDate(field.value, timeZone);
  const time = formatTime(field.value, timeZone);
  const setInstant = (newDate: string, newTime: string) =>
    field.onChange(toInstant(newDate, newTime, timeZone).toISOString());
  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message} isInline>
      <DateTimeInput
        mode="date"
        label={t('common.dateOf', { label })}
        value={date}
        onChange={(newDate) => setInstant(newDate, time)}
      />
      <DateTimeInput
        mode="time"
        label={t('common.timeOf', { label })}
        value={time}
        onChange={(newTime) => setInstant(date, newTime)}
      />
    </FieldFrame>
  );
}
