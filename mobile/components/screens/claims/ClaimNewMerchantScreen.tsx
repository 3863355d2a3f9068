import { newMerchantClaimSchema } from '@tandian/contracts';
import { router } from 'expo-router';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MerchantBasicsFields, useBlankMerchant } from '@/components/merchant/MerchantBasicsFields';
import { FormScreen } from '@/components/ui/form/FormScreen';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useSchemaForm } from '@/hooks/app/useSchemaForm';
import { useCity } from '@/hooks/cities/useCities';
import { useClaimNewMerchant } from '@/hooks/claims/useClaims';
import { BLANK_EVIDENCE, EvidenceFields } from './EvidenceFields';

export function ClaimNewMerchantScreen() {
  const { t } = useTranslation();
  const cityName = useFormatters().getCityName(useCity());
  const claimNewMerchant = useClaimNewMerchant();
  const form = useSchemaForm(newMerchantClaimSchema, { ...useBlankMerchant(), ...BLANK_EVIDENCE });
  return (
    <FormScreen
      title={t('merchantProfile.newIn', { cityName })}
      form={form}
      submitLabel={t('claims.submit')}
      onSubmit={(body) => claimNewMerchant.mutateAsync({ body })}
      onSaved={() => router.dismissTo('/claims')}
    >
      <FormProvider {...form}>
        <MerchantBasicsFields />
        <EvidenceFields />
      </FormProvider>
    </FormScreen>
  );
}
