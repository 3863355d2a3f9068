import { newMerchantSchema } from '@tandian/contracts';
import { router } from 'expo-router';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MerchantBasicsFields, useBlankMerchant } from '@/components/merchant/MerchantBasicsFields';
import { FormScreen } from '@/components/ui/form/FormScreen';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useSchemaForm } from '@/hooks/app/useSchemaForm';
import { useCity } from '@/hooks/cities/useCities';
import { useCreateMerchant } from '@/hooks/console/useMerchantProfile';

export function NewMerchantScreen() {
  const { t } = useTranslation();
  const cityName = useFormatters().getCityName(useCity());
  const createMerchant = useCreateMerchant();
  const form = useSchemaForm(newMerchantSchema, useBlankMerchant());
  return (
    <FormScreen
      title={t('merchantProfile.newIn', { cityName })}
      form={form}
      onSubmit={(body) => createMerchant.mutateAsync({ body })}
      onSaved={({ id }) => router.replace(`/admin/merchants/${id}`)}
    >
      <FormProvider {...form}>
        <MerchantBasicsFields />
      </FormProvider>
    </FormScreen>
  );
}
