import {
  BOOKING_CONFIRMATION_MINUTES,
  bookingInputSchema,
  type BookingOptions,
  formatTime,
  MAX_PARTY_SIZE,
} from '@tandian/contracts';
import { router } from 'expo-router';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '@/components/ui/form/FormScreen';
import { StepperField } from '@/components/ui/form/StepperField';
import { TextField } from '@/components/ui/form/TextField';
import { Heading } from '@/components/ui/Heading';
import { PendingScreen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useSchemaForm } from '@/hooks/app/useSchemaForm';
import { useBookingOptions, useCreateBooking } from '@/hooks/bookings/useBookings';
import { joinDetails } from '@/utils/joinDetails';
import { ResourcePicker } from './ResourcePicker';
import { SlotPicker } from './SlotPicker';

function BookingForm({ options }: { options: BookingOptions }) {
  const { t } = useTranslation();
  const { getMerchantName, formatDay } = useFormatters();
  const createBooking = useCreateBooking();
  const { merchant, isHospital, settings, resources } = options;
  const form = useSchemaForm(bookingInputSchema, {
    slotStart: '',
    partySize: isHospital || resources.length > 0 ? 1 : 2,
    note: '',
    resourceId: isHospital ? (resources[0]?.id ?? null) : null,
    patient: isHospital ? { name: '', phone: '' } : null,
  });
  const { control } = form;
  const { field: slotField, fieldState: slotState } = useController({ control, name: 'slotStart' });
  const { field: resourceField } = useController({ control, name: 'resourceId' });
  const slotStart = slotField.value;

  function selectResource(resourceId: string | null) {
    resourceField.onChange(resourceId);
    slotField.onChange('');
  }

  return (
    <FormScreen
      title={getMerchantName(merchant)}
      form={form}
      submitLabel={joinDetails(
        t(settings.isAutoConfirmed ? 'bookings.book' : 'bookings.request'),
        slotStart && `${formatDay(slotStart, merchant.timeZone)} ${formatTime(slotStart, merchant.timeZone)}`,
      )}
      onSubmit={(body) => createBooking.mutateAsync({ params: { merchantId: merchant.id }, body })}
      onSaved={(booking) => router.replace(`/bookings/${booking.id}`)}
    >
      <Heading variant="title" accent={t(isHospital ? 'bookings.hospitalAccent' : 'bookings.accent')}>
        {t('bookings.heading')}
      </Heading>
      {!isHospital && (
        <StepperField control={control} name="partySize" label={t('bookings.partySize')} min={1} max={MAX_PARTY_SIZE} />
      )}
      {resources.length > 0 && (
        <ResourcePicker options={options} value={resourceField.value ?? null} onChange={selectResource} />
      )}
      <SlotPicker
        options={options}
        resourceId={resourceField.value ?? undefined}
        value={slotStart}
        onChange={slotField.onChange}
        hasError={slotState.invalid}
      />
      {isHospital && (
        <>
          <TextField control={control} name="patient.name" label={t('bookings.patientName')} autoComplete="name" />
          <TextField
            control={control}
            name="patient.phone"
            label={t('bookings.patientPhone')}
            hint={t('bookings.patientHint')}
            keyboardType="phone-pad"
            autoComplete="tel"
          />
        </>
      )}
      <TextField control={control} name="note" label={t('bookings.optionalNote')} />
      {!settings.isAutoConfirmed && (
        <Text variant="caption">{t('bookings.confirmationHint', { minutes: BOOKING_CONFIRMATION_MINUTES })}</Text>
      )}
    </FormScreen>
  );
}

export function NewBookingScreen({ merchantId }: { merchantId: string }) {
  const query = useBookingOptions(merchantId);
  return query.data ? <BookingForm options={query.data} /> : <PendingScreen query={query} />;
}
