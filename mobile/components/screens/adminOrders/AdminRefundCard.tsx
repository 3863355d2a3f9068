import type { AdminRefund } from '@tandian/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RefundCard } from '@/components/order/RefundCard';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useRetryRefund } from '@/hooks/orders/useAdminOrders';

export function AdminRefundCard({ refund, extraAction }: { refund: AdminRefund; extraAction?: ReactNode }) {
  const { t } = useTranslation();
  const retryRefund = useRetryRefund();
  return (
    <RefundCard refund={refund}>
      <Text variant="caption" selectable>
        {refund.refundNumber}
      </Text>
      {refund.status === 'failed' && (
        <>
          <Notice tone="danger" message={t('orders.admin.refundFailure', { failureCode: refund.failureCode })} />
          <View className="flex-row gap-2">
            <Button
              size="small"
              label={t('orders.admin.retry')}
              isLoading={retryRefund.isPending}
              needsNetwork
              onPress={() => retryRefund.mutate({ params: { refundId: refund.id } })}
            />
            {extraAction}
          </View>
        </>
      )}
    </RefundCard>
  );
}
