import { hasPassed, type Voucher } from '@tandian/contracts';
import { useTranslation } from 'react-i18next';
import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useServerTime } from '@/hooks/app/useServerTime';
import { useRefundVoucher } from '@/hooks/vouchers/useVouchers';

export function RefundButton({ voucher }: { voucher: Voucher }) {
  const { t } = useTranslation();
  const { formatDateTime, formatExactPrice } = useFormatters();
  const now = useServerTime(10_000);
  const refundVoucher = useRefundVoucher();
  const { refundDeadline } = voucher;
  if (refundDeadline && hasPassed(refundDeadline, now)) {
    return (
      <Text variant="caption" className="text-center">
        {t('errors.refund_deadline_passed')}
      </Text>
    );
  }
  return (
    <>
      {refundDeadline ? (
        <Text variant="caption" className="text-center">
          {t('vouchers.refundableUntil', { time: formatDateTime(refundDeadline, voucher.merchant.timeZone) })}
        </Text>
      ) : null}
      <ConfirmButton
        label={t('orders.refundAmount', { amount: formatExactPrice(voucher.paidAmount, voucher.currency) })}
        variant="secondary"
        isLoading={refundVoucher.isPending}
        needsNetwork
        confirmation={{
          title: t('vouchers.refundTitle'),
          message: t('vouchers.refundMessage'),
          confirmLabel: t('orders.refundConfirm'),
        }}
        onPress={() => refundVoucher.mutate({ params: { voucherId: voucher.id } })}
      />
    </>
  );
}
