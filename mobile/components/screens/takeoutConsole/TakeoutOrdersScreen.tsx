import { type TakeoutStage, takeoutStageSchema } from '@tandian/contracts';
import Bike from 'lucide-react-native/icons/bike';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StaffTakeoutCard } from '@/components/takeout/StaffTakeoutCard';
import { PagedList } from '@/components/ui/PagedList';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { SegmentTabs } from '@/components/ui/SegmentTabs';
import { useConsoleMerchant } from '@/hooks/console/useManagedMerchants';
import { useTakeoutOrders } from '@/hooks/takeout/useTakeoutOrders';

export function TakeoutOrdersScreen() {
  const { t } = useTranslation();
  const [stage, setStage] = useState<TakeoutStage>('pending');
  const query = useTakeoutOrders(useConsoleMerchant().id, stage);
  const options = takeoutStageSchema.options.map((value) => ({ value, label: t(`takeoutConsole.stages.${value}`) }));
  return (
    <ScreenFrame title={t('takeoutConsole.ordersTitle')}>
      <SegmentTabs options={options} value={stage} onChange={setStage} />
      <PagedList
        query={query}
        renderItem={(order) => <StaffTakeoutCard order={order} />}
        empty={{ icon: Bike, title: t(`takeoutConsole.empty.${stage}`), message: t('takeoutConsole.emptyMessage') }}
      />
    </ScreenFrame>
  );
}
