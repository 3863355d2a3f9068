import { claimEvidenceSchema } from '@tandian/contracts';
import { router } from 'expo-router';
import Store from 'lucide-react-native/icons/store';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { FormScreen } from '@/components/ui/form/FormScreen';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { PendingScreen, Screen } from '@/components/ui/Screen';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useSchemaForm } from '@/hooks/app/useSchemaForm';
import { useClaimMerchant } from '@/hooks/claims/useClaims';
import { useMerchantPage } from '@/hooks/merchants/useMerchants';
import { BLANK_EVIDENCE, EvidenceFields } from './EvidenceFields';

export function ClaimMerchantScreen({ merchantId }: { merchantId: string }) {
  const { t } = useTranslation();
  const { getMerchantName } = useFormatters();
  const query = useMerchantPage(merchantId);
  const claimMerchant = useClaimMerchant();
  const form = useSchemaForm(claimEvidenceSchema, BLANK_EVIDENCE);
  const merchant = query.data;
  const title = t('claims.claimTitle');
  if (!merchant) {
    return <PendingScreen title={title} query={query} />;
  }
  if (merchant.ownerUserId) {
    return (
      <Screen title={title}>
        <EmptyState icon={Store} title={t('errors.merchant_already_claimed')} message={t('claims.askOwner')} />
      </Screen>
    );
  }
  return (
    <FormScreen
      title={title}
      form={form}
      submitLabel={t('claims.submit')}
      onSubmit={(body) => claimMerchant.mutateAsync({ params: { merchantId }, body })}
      onSaved={() => router.dismissTo('/claims')}
    >
      <RowGroup>
        <Row icon={Store} title={getMerchantName(merchant)} subtitle={merchant.address} />
      </RowGroup>
      <FormProvider {...form}>
        <EvidenceFields />
      </FormProvider>
    </FormScreen>
  );
}
