import { getReceiptNumber, type Receipt } from '@tandian/contracts';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/app/useFormatters';
import { joinDetails } from '@/utils/joinDetails';

/** The customer's phone and the merchant's both show this card for a scan payment. */
export function ReceiptCard({ receipt, children }: { receipt: Receipt; children?: ReactNode }) {
  const { t } = useTranslation();
  const { formatDateTime, formatExactPrice, getMerchantName } = useFormatters();
  const { currency, merchant, paidAt } = receipt;
  const isRefunded = receipt.status === 'refunded';
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <Icon icon={isRefunded ? Undo2 : CircleCheck} size={36} tone={isRefunded ? 'foreground-muted' : 'success'} />
        <View className="flex-1">
          <Text variant="title">{formatExactPrice(receipt.total, currency)}</Text>
          <Text weight="medium">
            {isRefunded ? t('orders.status.refunded') : t('scan.paidTo', { merchantName: getMerchantName(merchant) })}
          </Text>
        </View>
      </View>
      <Divider />
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text variant="item">{t('scan.receiptNumber', { number: getReceiptNumber(receipt.id) })}</Text>
          <Text variant="caption">
            {joinDetails(
              t('scan.billOf', { amount: formatExactPrice(receipt.subtotal, currency) }),
              paidAt && formatDateTime(paidAt, merchant.timeZone),
            )}
          </Text>
        </View>
        {children}
      </View>
    </Card>
  );
}
