import type { Deal } from '@tandian/contracts';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { BuyButton } from '@/components/deal/BuyButton';
import { DealCard } from '@/components/deal/DealCard';
import { Section } from '@/components/ui/Section';

export function DealsSection({ deals }: { deals: Deal[] }) {
  const { t } = useTranslation();
  if (deals.length === 0) {
    return null;
  }
  return (
    <Section title={t('deals.title')}>
      {deals.map((deal) => (
        <DealCard
          key={deal.id}
          deal={deal}
          caption={t('deals.refundable')}
          trailing={<BuyButton deal={deal} size="small" />}
          onPress={() => router.push(`/deals/${deal.id}`)}
        />
      ))}
    </Section>
  );
}
