import { formatCode, redemptionSchema, type Voucher } from '@tandian/contracts';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { CodeField } from '@/components/ui/form/CodeField';
import { Heading } from '@/components/ui/Heading';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Scanner } from '@/components/ui/Scanner';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { VoucherSubtitle } from '@/components/voucher/VoucherSubtitle';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useSchemaForm } from '@/hooks/app/useSchemaForm';
import { useConsoleMerchant } from '@/hooks/console/useManagedMerchants';
import { useRedeemVoucher } from '@/hooks/vouchers/useVouchers';
import type { RequestError } from '@/http/requestError';
import { showToast } from '@/stores/toastStore';
import { joinDetails } from '@/utils/joinDetails';
import { translateError } from '@/utils/translateError';

function RefusalNotice({ error }: { error: RequestError }) {
  const { t } = useTranslation();
  const { formatDate, formatDateTime } = useFormatters();
  const { timeZone } = useConsoleMerchant();
  const { usedAt, validFrom } = error.details;
  const message = joinDetails(
    translateError(error),
    typeof usedAt === 'string' && formatDateTime(usedAt, timeZone),
    typeof validFrom === 'string' && t('vouchers.validFrom', { date: formatDate(validFrom) }),
  );
  return <Notice tone="danger" message={message} />;
}

function RedeemedVoucher({ voucher, onNext }: { voucher: Voucher; onNext: () => void }) {
  const { t } = useTranslation();
  return (
    <Screen
      title={t('vouchers.redemption.title')}
      footer={<Button label={t('vouchers.redemption.next')} onPress={onNext} />}
    >
      <Card className="items-center py-8">
        <Icon icon={CircleCheck} size={56} tone="success" />
        <Heading variant="title">{t('vouchers.redemption.done')}</Heading>
        <Text variant="item" className="text-center">
          {voucher.title}
        </Text>
        <VoucherSubtitle subtitle={voucher.subtitle} weight="medium" className="text-center" />
        <Text variant="caption">{formatCode(voucher.code)}</Text>
        {voucher.terms ? (
          <Text tone="foreground-muted" className="text-center">
            {voucher.terms}
          </Text>
        ) : null}
      </Card>
    </Screen>
  );
}

export function RedemptionScreen() {
  const { t } = useTranslation();
  const params = { merchantId: useConsoleMerchant().id };
  const form = useSchemaForm(redemptionSchema, { code: '' });
  const redeemVoucher = useRedeemVoucher();

  function handleScan(code: string) {
    const body = redemptionSchema.safeParse({ code }).data;
    if (!body) {
      showToast(t('vouchers.redemption.notVoucher'));
    } else if (!redeemVoucher.isPending) {
      redeemVoucher.mutate({ params, body });
    }
  }

  function startNextRedemption() {
    form.reset();
    redeemVoucher.reset();
  }

  if (redeemVoucher.data) {
    return <RedeemedVoucher voucher={redeemVoucher.data} onNext={startNextRedemption} />;
  }
  const footer = (
    <>
      {redeemVoucher.error && <RefusalNotice error={redeemVoucher.error} />}
      <Button
        label={t('vouchers.redemption.submit')}
        isLoading={redeemVoucher.isPending}
        needsNetwork
        onPress={form.handleSubmit((body) => redeemVoucher.mutate({ params, body }))}
      />
    </>
  );
  return (
    <Screen title={t('vouchers.redemption.title')} footer={footer}>
      <Scanner onScan={handleScan} deniedMessage={t('vouchers.redemption.cameraDenied')} />
      <CodeField
        control={form.control}
        name="code"
        label={t('vouchers.redemption.code')}
        hint={t('vouchers.redemption.codeHint')}
      />
    </Screen>
  );
}
