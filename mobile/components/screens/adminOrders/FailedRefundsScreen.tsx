import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { PagedList } from '@/components/ui/PagedList';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { useFailedRefunds } from '@/hooks/orders/useAdminOrders';
import { AdminRefundCard } from './AdminRefundCard';

export function FailedRefundsScreen() {
  const { t } = useTranslation();
  const refunds = useFailedRefunds();
  return (
    <ScreenFrame title={t('admin.tools.failed-refunds')}>
      <PagedList
        query={refunds}
        empty={{
          icon: CircleCheck,
          title: t('orders.admin.noFailedRefunds'),
          message: t('orders.admin.noFailedRefundsHint'),
        }}
        renderItem={(refund) => (
          <AdminRefundCard
            refund={refund}
            extraAction={
              <Button
                size="small"
                variant="muted"
                label={t('orders.view')}
                onPress={() => router.push(`/admin/orders/${refund.orderId}`)}
              />
            }
          />
        )}
      />
    </ScreenFrame>
  );
}
