import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useTranslation } from 'react-i18next';
import { MerchantRow } from '@/components/merchant/MerchantRow';
import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { PendingScreen, Screen } from '@/components/ui/Screen';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useCloseMerchant } from '@/hooks/console/useMerchantProfile';
import { useMerchantPage } from '@/hooks/merchants/useMerchants';

export function AdminMerchantScreen({ merchantId }: { merchantId: string }) {
  const { t } = useTranslation();
  const { getMerchantName } = useFormatters();
  const query = useMerchantPage(merchantId);
  const closeMerchant = useCloseMerchant();
  const merchant = query.data;
  if (!merchant) {
    return <PendingScreen query={query} />;
  }
  const merchantName = getMerchantName(merchant);
  if (merchant.status === 'closed') {
    return (
      <Screen title={merchantName}>
        <Notice message={t('errors.merchant_closed')} />
      </Screen>
    );
  }
  const confirmation = {
    title: t('admin.merchants.closeTitle', { merchantName }),
    message: t('admin.merchants.closeMessage'),
    confirmLabel: t('admin.merchants.closeConfirm'),
  };
  return (
    <Screen
      title={merchantName}
      query={query}
      footer={
        <ConfirmButton
          label={t('admin.merchants.close')}
          isLoading={closeMerchant.isPending}
          needsNetwork
          confirmation={confirmation}
          onPress={() => closeMerchant.mutate({ params: { merchantId } })}
        />
      }
    >
      <Notice message={t(merchant.ownerUserId ? 'admin.merchants.claimed' : 'admin.merchants.unclaimed')} />
      <RowGroup>
        <MerchantRow merchant={{ ...merchant, coverMediaId: null }} />
        <Row
          icon={PenLine}
          title={t('merchantConsole.tools.profile')}
          onPress={() => router.push(`/admin/merchants/${merchantId}/profile`)}
        />
        <Row
          icon={Clock}
          title={t('merchantConsole.tools.hours')}
          onPress={() => router.push(`/admin/merchants/${merchantId}/hours`)}
        />
      </RowGroup>
    </Screen>
  );
}
