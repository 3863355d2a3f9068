import type { Order } from '@tandian/contracts';
import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';
import { MerchantRow } from '@/components/merchant/MerchantRow';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { copyText } from '@/utils/copyText';

export function OrderReferences({ order }: { order: Order }) {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <MerchantRow merchant={order.merchant} />
      <Row
        title={t('orders.number')}
        subtitle={order.id}
        trailing={
          <IconButton
            icon={Copy}
            variant="plain"
            label={t('orders.copyNumber')}
            onPress={() => void copyText(order.id)}
          />
        }
      />
      {order.payMethod && <Row title={t(`payment.methods.${order.payMethod}`)} subtitle={order.payRef} />}
    </RowGroup>
  );
}
