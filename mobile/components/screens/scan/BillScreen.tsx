import { computeScanDiscount, type MerchantPage, scanPaySelectionSchema } from '@tandian/contracts';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Checkout } from '@/components/checkout/Checkout';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { MoneyField } from '@/components/ui/form/MoneyField';
import { Notice } from '@/components/ui/Notice';
import { Photo } from '@/components/ui/Photo';
import { PendingScreen, Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useSchemaForm } from '@/hooks/app/useSchemaForm';
import { useMerchantPage } from '@/hooks/merchants/useMerchants';
import { usePayCodeMerchant } from '@/hooks/scanPay/useScanPay';

function PayeeCard({ merchant }: { merchant: MerchantPage }) {
  const { t } = useTranslation();
  const { getMerchantName } = useFormatters();
  const basisPoints = merchant.promotions.scanDiscountBasisPoints;
  return (
    <Card className="flex-row items-center">
      <Photo mediaId={merchant.photoMediaIds[0]} className="h-[68px] w-[68px]" />
      <View className="flex-1 items-start gap-0.5">
        <Text variant="item">{getMerchantName(merchant)}</Text>
        <Text variant="caption">{merchant.address}</Text>
        {basisPoints !== null && <Badge tone="accent" label={t('scan.discount', { percentage: basisPoints / 100 })} />}
      </View>
    </Card>
  );
}

function BillPayment({ merchant }: { merchant: MerchantPage }) {
  const { t } = useTranslation();
  const { formatExactPrice } = useFormatters();
  const form = useSchemaForm(scanPaySelectionSchema, { type: 'scan_pay', merchantId: merchant.id, bill: undefined });
  const selection = scanPaySelectionSchema.safeParse(useWatch({ control: form.control })).data;
  const [isConfirmed, setIsConfirmed] = useState(false);
  const isEnabled = merchant.services.includes('scan_pay');

  if (selection && isConfirmed) {
    return (
      <Checkout selection={selection} footnote={t('scan.footnote')}>
        <PayeeCard merchant={merchant} />
        <Button
          size="small"
          variant="muted"
          className="self-start"
          label={t('scan.changeAmount')}
          onPress={() => setIsConfirmed(false)}
        />
      </Checkout>
    );
  }
  const discount = selection
    ? computeScanDiscount(selection.bill, merchant.promotions.scanDiscountBasisPoints ?? 0)
    : 0;
  return (
    <Screen
      title={t('scan.billPayment')}
      footer={
        <Button
          label={t('scan.continue')}
          isDisabled={!isEnabled}
          needsNetwork
          onPress={form.handleSubmit(() => setIsConfirmed(true))}
        />
      }
    >
      <PayeeCard merchant={merchant} />
      {isEnabled ? (
        <MoneyField
          control={form.control}
          name="bill"
          label={t('scan.bill')}
          hint={t('scan.billHint')}
          currency={merchant.currency}
          autoFocus
        />
      ) : (
        <Notice tone="warning" message={t('errors.service_disabled')} />
      )}
      {discount > 0 && (
        <Text variant="item" tone="accent">
          {t('deals.saving', { amount: formatExactPrice(discount, merchant.currency) })}
        </Text>
      )}
    </Screen>
  );
}

export function BillScreen({ merchantId }: { merchantId: string }) {
  const query = useMerchantPage(merchantId);
  return query.data ? <BillPayment merchant={query.data} /> : <PendingScreen query={query} />;
}

export function ScannedBillScreen({ code }: { code: string }) {
  const query = usePayCodeMerchant(code);
  return query.data ? <BillScreen merchantId={query.data.merchantId} /> : <PendingScreen query={query} />;
}
