import { MAX_DEAL_QUANTITY } from '@tandian/contracts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Checkout } from '@/components/checkout/Checkout';
import { DealSummary } from '@/components/deal/DealCard';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { PendingScreen } from '@/components/ui/Screen';
import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useDeal } from '@/hooks/deals/useDeals';
import { joinDetails } from '@/utils/joinDetails';

export function DealCheckoutScreen({ dealId }: { dealId: string }) {
  const { t } = useTranslation();
  const { formatDate, getMerchantName } = useFormatters();
  const [quantity, setQuantity] = useState(1);
  const query = useDeal(dealId);
  const deal = query.data;
  if (!deal) {
    return <PendingScreen title={t('checkout.title')} query={query} />;
  }
  return (
    <Checkout selection={{ type: 'deal', dealId, quantity }} footnote={t('deals.refundNote')}>
      <Card>
        <DealSummary
          deal={deal}
          caption={joinDetails(
            getMerchantName(deal.merchant),
            t('vouchers.validTo', { date: formatDate(deal.validTo) }),
          )}
        />
        <Divider />
        <View className="flex-row items-center gap-2">
          <Text className="flex-1">
            {t('deals.quantity')}
            <Text variant="caption"> · {t('deals.stockLeft', { stock: deal.stock })}</Text>
          </Text>
          <Stepper
            label={t('deals.quantity')}
            value={quantity}
            min={1}
            max={Math.min(MAX_DEAL_QUANTITY, deal.stock, deal.perUserLimit)}
            onChange={setQuantity}
          />
        </View>
      </Card>
    </Checkout>
  );
}
