import { AddressMap } from '@/components/map/AddressMap';
import { AddressRow } from '@/components/merchant/AddressRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { PendingScreen } from '@/components/ui/Screen';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useMerchantPage } from '@/hooks/merchants/useMerchants';

export function MerchantMapScreen({ merchantId }: { merchantId: string }) {
  const { getMerchantName } = useFormatters();
  const query = useMerchantPage(merchantId);
  if (!query.data) {
    return <PendingScreen query={query} />;
  }
  return (
    <ScreenFrame
      title={getMerchantName(query.data)}
      footer={
        <RowGroup>
          <AddressRow merchant={query.data} />
        </RowGroup>
      }
    >
      <AddressMap merchant={query.data} />
    </ScreenFrame>
  );
}
