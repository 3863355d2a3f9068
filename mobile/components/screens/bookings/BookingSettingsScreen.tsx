import {
  BOOKING_CONFIRMATION_MINUTES,
  type BookingSettings,
  bookingSettingsSchema,
  SLOT_MINUTE_OPTIONS,
} from '@tandian/contracts';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '@/components/ui/form/ChoiceField';
import { FormScreen } from '@/components/ui/form/FormScreen';
import { NumberField } from '@/components/ui/form/NumberField';
import { SwitchField } from '@/components/ui/form/SwitchField';
import { PendingScreen } from '@/components/ui/Screen';
import { useSchemaForm } from '@/hooks/app/useSchemaForm';
import { useEditedBookingSetup, useUpdateBookingSettings } from '@/hooks/bookings/useBookings';
import { useConsoleMerchant } from '@/hooks/console/useManagedMerchants';

function SettingsForm({ merchantId, settings }: { merchantId: string; settings: BookingSettings }) {
  const { t } = useTranslation();
  const form = useSchemaForm(bookingSettingsSchema, settings);
  const updateSettings = useUpdateBookingSettings();
  const { control } = form;
  return (
    <FormScreen
      title={t('bookingConsole.settings')}
      form={form}
      onSubmit={(body) => updateSettings.mutateAsync({ params: { merchantId }, body })}
    >
      <ChoiceField
        control={control}
        name="slotMinutes"
        label={t('bookingConsole.slotLength')}
        options={SLOT_MINUTE_OPTIONS.map((minutes) => ({ value: minutes, label: t('queue.minutes', { minutes }) }))}
      />
      <NumberField
        control={control}
        name="capacity"
        label={t('bookingConsole.capacity')}
        hint={t('bookingConsole.capacityHint')}
      />
      <NumberField control={control} name="horizonDays" label={t('bookingConsole.horizon')} />
      <SwitchField
        control={control}
        name="isAutoConfirmed"
        label={t('bookingConsole.autoConfirm')}
        hint={t('bookingConsole.autoConfirmHint', { minutes: BOOKING_CONFIRMATION_MINUTES })}
      />
    </FormScreen>
  );
}

export function BookingSettingsScreen() {
  const merchantId = useConsoleMerchant().id;
  const query = useEditedBookingSetup(merchantId);
  return query.data ? (
    <SettingsForm merchantId={merchantId} settings={query.data.settings} />
  ) : (
    <PendingScreen query={query} />
  );
}
