import { type Order, sumAmounts } from '@tandian/contracts';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { AmountLine, PriceBreakdown } from './PriceBreakdown';
import { useDateLocalizer } from './useDateLocalizer';

export function OrderBill({ order }: { order: Order }) {
  const { t } = useTranslation();
  const localizeDates = useDateLocalizer();
  const { items, currency } = order;
  const promotionSaving = sumAmounts(items.map((item) => item.unitPrice * item.quantity)) - order.subtotal;
  return (
    <Card>
      {items.map(({ title, unitPrice, quantity }, index) => (
        <AmountLine
          key={index}
          label={localizeDates(quantity > 1 ? `${title} × ${quantity}` : title)}
          amount={unitPrice * quantity}
          currency={currency}
        />
      ))}
      {promotionSaving > 0 && (
        <AmountLine label={t('orders.promotions')} amount={-promotionSaving} currency={currency} tone="accent" />
      )}
      {items.length > 0 && <Divider />}
      <PriceBreakdown amounts={order} />
    </Card>
  );
}
