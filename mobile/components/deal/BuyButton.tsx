import type { Deal } from '@tandian/contracts';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '@/components/ui/Button';

export function getDealStatus(deal: Deal): 'onSale' | 'soldOut' | 'notOnSale' {
  if (!deal.isOnSale) {
    return 'notOnSale';
  }
  return deal.stock === 0 ? 'soldOut' : 'onSale';
}

export function BuyButton({ deal, size }: { deal: Deal; size?: ButtonProps['size'] }) {
  const { t } = useTranslation();
  const status = getDealStatus(deal);
  return (
    <Button
      label={t(status === 'onSale' ? 'deals.buy' : `deals.status.${status}`)}
      size={size}
      isDisabled={status !== 'onSale'}
      needsNetwork
      onPress={() => router.push(`/deals/${deal.id}/checkout`)}
    />
  );
}
