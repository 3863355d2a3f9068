import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useTranslation } from 'react-i18next';
import { ReceiptCard } from '@/components/order/ReceiptCard';
import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { Notice } from '@/components/ui/Notice';
import { PagedList } from '@/components/ui/PagedList';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { useConsoleMerchant } from '@/hooks/console/useManagedMerchants';
import { useReceipts, useRefundReceipt } from '@/hooks/scanPay/useScanPay';

export function ReceiptsScreen() {
  const { t } = useTranslation();
  const { id: merchantId, role } = useConsoleMerchant();
  const receipts = useReceipts(merchantId);
  const refundReceipt = useRefundReceipt();
  const confirmation = {
    title: t('orders.admin.refundTitle'),
    message: t('scan.refundMessage'),
    confirmLabel: t('orders.refundConfirm'),
  };
  return (
    <ScreenFrame title={t('merchantConsole.tools.receipts')}>
      <PagedList
        query={receipts}
        header={role === 'staff' && <Notice message={t('scan.staffReceipts')} />}
        empty={{ icon: ReceiptText, title: t('scan.noReceipts'), message: t('scan.noReceiptsHint') }}
        renderItem={(receipt) => (
          <ReceiptCard receipt={receipt}>
            {role === 'owner' && receipt.status === 'completed' && (
              <ConfirmButton
                size="small"
                variant="muted"
                className="self-start"
                label={t('scan.refund')}
                isDisabled={refundReceipt.isPending}
                needsNetwork
                confirmation={confirmation}
                onPress={() => refundReceipt.mutate({ params: { merchantId, orderId: receipt.id } })}
              />
            )}
          </ReceiptCard>
        )}
      />
    </ScreenFrame>
  );
}
