import { formatCode } from '@tandian/contracts';
import { router } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import FileText from 'lucide-react-native/icons/file-text';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MerchantRow } from '@/components/merchant/MerchantRow';
import { Card } from '@/components/ui/Card';
import { Heading } from '@/components/ui/Heading';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { QrCode } from '@/components/ui/QrCode';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { PendingScreen, Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { VoucherStatusBadge } from '@/components/voucher/VoucherStatusBadge';
import { VoucherSubtitle } from '@/components/voucher/VoucherSubtitle';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useVoucher } from '@/hooks/vouchers/useVouchers';
import { copyText } from '@/utils/copyText';
import { joinDetails } from '@/utils/joinDetails';
import { RefundButton } from './RefundButton';

export function VoucherScreen({ voucherId }: { voucherId: string }) {
  const { t } = useTranslation();
  const { getMerchantName } = useFormatters();
  const query = useVoucher(voucherId);
  const voucher = query.data;
  if (!voucher) {
    return <PendingScreen title={t('vouchers.title')} query={query} />;
  }
  const { code, unitIndex, unitCount } = voucher;
  const isUnused = voucher.status === 'unused';
  return (
    <Screen title={t('vouchers.title')} query={query} footer={isUnused && <RefundButton voucher={voucher} />}>
      <Card className="items-center py-5">
        <Heading className="text-center">{voucher.title}</Heading>
        <VoucherSubtitle subtitle={voucher.subtitle} weight="medium" className="text-center" />
        <Text variant="caption" className="text-center">
          {joinDetails(
            getMerchantName(voucher.merchant),
            unitCount > 1 && t('vouchers.position', { position: unitIndex + 1, unitCount }),
          )}
        </Text>
        {isUnused && <QrCode value={code} label={t('vouchers.qrCode')} />}
        <View className="flex-row items-center">
          <Text
            variant="section"
            weight="semibold"
            tone={isUnused ? 'foreground' : 'foreground-muted'}
            className={isUnused ? 'tracking-[2px]' : 'tracking-[2px] line-through'}
          >
            {formatCode(code)}
          </Text>
          {isUnused && (
            <IconButton icon={Copy} variant="plain" label={t('vouchers.copy')} onPress={() => void copyText(code)} />
          )}
        </View>
        <VoucherStatusBadge voucher={voucher} className="rounded-full px-3 py-2" />
      </Card>
      {voucher.refundStatus && <Notice message={t(`orders.refundStatus.${voucher.refundStatus}`)} />}
      <RowGroup>
        <MerchantRow merchant={voucher.merchant} />
        {voucher.terms ? <Row icon={FileText} title={t('deals.terms')} subtitle={voucher.terms} /> : null}
        <Row icon={ReceiptText} title={t('orders.view')} onPress={() => router.push(`/orders/${voucher.orderId}`)} />
      </RowGroup>
    </Screen>
  );
}
