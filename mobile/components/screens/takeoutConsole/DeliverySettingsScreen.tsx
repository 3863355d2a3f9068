import { type DeliverySettings, deliverySettingsSchema } from '@tandian/contracts';
import { router } from 'expo-router';
import Tag from 'lucide-react-native/icons/tag';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { FormScreen } from '@/components/ui/form/FormScreen';
import { MoneyField } from '@/components/ui/form/MoneyField';
import { NumberField } from '@/components/ui/form/NumberField';
import { StepperField } from '@/components/ui/form/StepperField';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { PendingScreen } from '@/components/ui/Screen';
import { useSchemaForm } from '@/hooks/app/useSchemaForm';
import { useConsoleMerchant } from '@/hooks/console/useManagedMerchants';
import { useEditedMenu, useUpdateDeliverySettings } from '@/hooks/takeout/useMenus';
import { joinDetails } from '@/utils/joinDetails';

function DeliverySettingsForm({ settings }: { settings: DeliverySettings }) {
  const { t } = useTranslation();
  const { id: merchantId, currency } = useConsoleMerchant();
  const updateSettings = useUpdateDeliverySettings();
  const form = useSchemaForm(deliverySettingsSchema, settings);
  const { control } = form;
  return (
    <FormScreen
      title={t('takeoutConsole.deliveryTitle')}
      form={form}
      onSubmit={(body) => updateSettings.mutateAsync({ params: { merchantId }, body })}
    >
      <MoneyField
        control={control}
        name="minSubtotal"
        label={t('takeoutConsole.minSubtotal')}
        hint={t('takeoutConsole.minSubtotalHint')}
        currency={currency}
      />
      <MoneyField control={control} name="deliveryFee" label={t('takeoutConsole.deliveryFee')} currency={currency} />
      <NumberField
        control={control}
        name="radiusMeters"
        label={t('takeoutConsole.radius')}
        hint={t('takeoutConsole.radiusHint')}
      />
      <Card>
        <StepperField
          control={control}
          name="leadMinutes"
          label={t('takeoutConsole.leadMinutes')}
          hint={t('takeoutConsole.leadMinutesHint')}
          min={10}
          max={180}
          step={5}
        />
      </Card>
      <RowGroup>
        <Row
          icon={Tag}
          title={t('merchantConsole.tools.promotions')}
          subtitle={joinDetails(t('takeout.secondHalfPrice'), t('takeout.freeDelivery'))}
          onPress={() => router.push(`/console/${merchantId}/promotions`)}
        />
      </RowGroup>
    </FormScreen>
  );
}

export function DeliverySettingsScreen() {
  const query = useEditedMenu(useConsoleMerchant().id);
  return query.data ? <DeliverySettingsForm settings={query.data.terms} /> : <PendingScreen query={query} />;
}
