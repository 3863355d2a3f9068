import { router } from 'expo-router';
import Bike from 'lucide-react-native/icons/bike';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { Section } from '@/components/ui/Section';
import { useConsoleMerchant } from '@/hooks/console/useManagedMerchants';
import { useTakeoutOrders } from '@/hooks/takeout/useTakeoutOrders';
import { StaffTakeoutCard } from './StaffTakeoutCard';

/** The oldest order that is waiting to be accepted. Answering it shows the next. */
export function IncomingTakeoutSection() {
  const { t } = useTranslation();
  const merchantId = useConsoleMerchant().id;
  const query = useTakeoutOrders(merchantId, 'pending');
  const label = query.data?.length
    ? t('takeoutConsole.pendingCount', { pendingCount: `${query.data.length}${query.hasNextPage ? '+' : ''}` })
    : t('common.seeAll');
  return (
    <Section
      title={t('takeoutConsole.ordersTitle')}
      action={{ label, onPress: () => router.push(`/console/${merchantId}/takeout-orders`) }}
    >
      <QueryView query={query}>
        {([order]) =>
          order ? (
            <StaffTakeoutCard key={order.id} order={order} />
          ) : (
            <Notice icon={Bike} message={t('takeoutConsole.empty.pending')} />
          )
        }
      </QueryView>
    </Section>
  );
}
