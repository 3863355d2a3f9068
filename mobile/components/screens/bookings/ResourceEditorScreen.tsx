import {
  type BookingResource,
  type BookingResourceInput,
  bookingResourceInputSchema,
  createDailyHours,
  toLocalDate,
} from '@tandian/contracts';
import { Redirect } from 'expo-router';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '@/components/ui/form/FormScreen';
import { NumberField } from '@/components/ui/form/NumberField';
import { SwitchField } from '@/components/ui/form/SwitchField';
import { TextField } from '@/components/ui/form/TextField';
import { DEFAULT_INTERVAL, OpeningHoursInput } from '@/components/ui/OpeningHoursInput';
import { RowGroup } from '@/components/ui/RowGroup';
import { PendingScreen } from '@/components/ui/Screen';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useSchemaForm } from '@/hooks/app/useSchemaForm';
import {
  useCreateBookingResource,
  useEditedBookingSetup,
  useUpdateBookingResource,
} from '@/hooks/bookings/useBookings';
import { useConsoleMerchant } from '@/hooks/console/useManagedMerchants';
import { getServerTime } from '@/http/serverClock';

const NEW_RESOURCE: BookingResourceInput = {
  name: '',
  title: '',
  department: '',
  hours: null,
  capacity: 1,
  isListed: true,
};

function ResourceForm({ resource }: { resource?: BookingResource }) {
  const { t } = useTranslation();
  const { id: merchantId, timeZone } = useConsoleMerchant();
  const form = useSchemaForm(bookingResourceInputSchema, resource ?? NEW_RESOURCE);
  const createResource = useCreateBookingResource();
  const updateResource = useUpdateBookingResource();
  const { control } = form;
  const { value: hours, onChange: setHours } = useController({ control, name: 'hours' }).field;

  function saveResource(body: BookingResourceInput) {
    return resource
      ? updateResource.mutateAsync({ params: { merchantId, resourceId: resource.id }, body })
      : createResource.mutateAsync({ params: { merchantId }, body });
  }

  return (
    <FormScreen title={resource?.name ?? t('bookingConsole.addResource')} form={form} onSubmit={saveResource}>
      <TextField control={control} name="name" label={t('bookingConsole.name')} />
      <TextField
        control={control}
        name="title"
        label={t('bookingConsole.resourceTitle')}
        placeholder={t('bookingConsole.resourceTitleExample')}
      />
      <TextField control={control} name="department" label={t('bookingConsole.department')} />
      <NumberField control={control} name="capacity" label={t('bookingConsole.capacity')} />
      <SwitchField
        control={control}
        name="isListed"
        label={t('bookingConsole.listed')}
        hint={t('bookingConsole.listedHint')}
      />
      <RowGroup>
        <SwitchRow
          title={t('bookingConsole.ownSchedule')}
          subtitle={t('bookingConsole.ownScheduleHint')}
          value={hours !== null}
          onChange={(hasOwnHours) =>
            setHours(hasOwnHours ? (resource?.hours ?? createDailyHours(DEFAULT_INTERVAL)) : null)
          }
        />
      </RowGroup>
      {hours && <OpeningHoursInput value={hours} onChange={setHours} today={toLocalDate(getServerTime(), timeZone)} />}
    </FormScreen>
  );
}

export function NewResourceScreen() {
  return <ResourceForm />;
}

export function EditResourceScreen({ resourceId }: { resourceId: string }) {
  const merchantId = useConsoleMerchant().id;
  const query = useEditedBookingSetup(merchantId);
  if (!query.data) {
    return <PendingScreen query={query} />;
  }
  const resource = query.data.resources.find(({ id }) => id === resourceId);
  return resource ? <ResourceForm resource={resource} /> : <Redirect href={`/console/${merchantId}/bookings/setup`} />;
}
