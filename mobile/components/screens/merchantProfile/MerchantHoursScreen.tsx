import { createDailyHours, type EditableMerchant, merchantProfileInputSchema, toLocalDate } from '@tandian/contracts';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '@/components/ui/form/FormScreen';
import { DEFAULT_INTERVAL, OpeningHoursInput } from '@/components/ui/OpeningHoursInput';
import { RowGroup } from '@/components/ui/RowGroup';
import { PendingScreen } from '@/components/ui/Screen';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useSchemaForm } from '@/hooks/app/useSchemaForm';
import { type EditorRole, useEditedMerchant, useUpdateMerchant } from '@/hooks/console/useMerchantProfile';
import { getServerTime } from '@/http/serverClock';

const hoursFormSchema = merchantProfileInputSchema.pick({ hours: true });

function HoursForm({ role, merchant }: { role: EditorRole; merchant: EditableMerchant }) {
  const { t } = useTranslation();
  const updateMerchant = useUpdateMerchant(role);
  const form = useSchemaForm(hoursFormSchema, { hours: merchant.hours });
  const { value: hours, onChange: setHours } = useController({ control: form.control, name: 'hours' }).field;
  const initialHours = merchant.hours ?? createDailyHours(DEFAULT_INTERVAL);
  return (
    <FormScreen
      title={t('merchantConsole.tools.hours')}
      form={form}
      onSubmit={(body) => updateMerchant.mutateAsync({ params: { merchantId: merchant.id }, body })}
    >
      <RowGroup>
        <SwitchRow
          title={t('merchantProfile.showHours')}
          subtitle={t('merchantProfile.showHoursHint')}
          value={hours !== null}
          onChange={(isShown) => setHours(isShown ? initialHours : null)}
        />
      </RowGroup>
      {hours && (
        <OpeningHoursInput today={toLocalDate(getServerTime(), merchant.timeZone)} value={hours} onChange={setHours} />
      )}
    </FormScreen>
  );
}

export function MerchantHoursScreen({ role = 'owner', merchantId }: { role?: EditorRole; merchantId: string }) {
  const query = useEditedMerchant(role, merchantId);
  return query.data ? <HoursForm role={role} merchant={query.data} /> : <PendingScreen query={query} />;
}
