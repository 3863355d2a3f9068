import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Ticket from 'lucide-react-native/icons/ticket';
import { useTranslation } from 'react-i18next';
import { getDealStatus } from '@/components/deal/BuyButton';
import { DealCard } from '@/components/deal/DealCard';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { PagedList } from '@/components/ui/PagedList';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { useConsoleMerchant } from '@/hooks/console/useManagedMerchants';
import { useManagedDeals } from '@/hooks/deals/useDeals';

export function ManagedDealsScreen() {
  const { t } = useTranslation();
  const merchant = useConsoleMerchant();
  const deals = useManagedDeals(merchant.id);
  return (
    <ScreenFrame
      title={t('deals.title')}
      footer={
        <Button
          icon={Plus}
          label={t('deals.editor.create')}
          onPress={() => router.push(`/console/${merchant.id}/deals/new`)}
        />
      }
    >
      <PagedList
        query={deals}
        empty={{ icon: Ticket, title: t('deals.editor.empty'), message: t('deals.editor.emptyHint') }}
        renderItem={(deal) => {
          const status = getDealStatus(deal);
          return (
            <DealCard
              deal={deal}
              caption={t('deals.stockLeft', { stock: deal.stock })}
              trailing={
                <Badge
                  label={t(`deals.status.${status}`)}
                  tone={status === 'onSale' ? 'success' : 'foreground-muted'}
                />
              }
              onPress={() => router.push(`/console/${merchant.id}/deals/${deal.id}`)}
            />
          );
        }}
      />
    </ScreenFrame>
  );
}
