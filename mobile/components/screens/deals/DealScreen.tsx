import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Package from 'lucide-react-native/icons/package';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Ticket from 'lucide-react-native/icons/ticket';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BuyButton } from '@/components/deal/BuyButton';
import { useSaleWindowLabel } from '@/components/deal/useSaleWindowLabel';
import { MerchantRow } from '@/components/merchant/MerchantRow';
import { Badge } from '@/components/ui/Badge';
import { Heading } from '@/components/ui/Heading';
import { Photo } from '@/components/ui/Photo';
import { Price } from '@/components/ui/Price';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { PendingScreen, Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useDeal } from '@/hooks/deals/useDeals';

export function DealScreen({ dealId }: { dealId: string }) {
  const { t } = useTranslation();
  const { formatDate, formatPrice } = useFormatters();
  const query = useDeal(dealId);
  const deal = query.data;
  const saleWindowLabel = useSaleWindowLabel(deal);
  if (!deal) {
    return <PendingScreen title={t('deals.detailTitle')} query={query} />;
  }
  const saving = deal.originalPrice - deal.price;
  return (
    <Screen title={t('deals.detailTitle')} query={query} footer={<BuyButton deal={deal} />}>
      <Photo
        mediaId={deal.mediaId ?? deal.merchant.coverMediaId}
        variant="full"
        fallbackIcon={Ticket}
        className="h-52 rounded-2xl"
      />
      <Heading>{deal.title}</Heading>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Price variant="title" amount={deal.price} originalAmount={deal.originalPrice} currency={deal.currency} />
        {saving > 0 && (
          <Badge tone="accent" label={t('deals.saving', { amount: formatPrice(saving, deal.currency) })} />
        )}
      </View>
      <RowGroup>
        {saleWindowLabel ? <Row icon={Timer} tone="accent" title={saleWindowLabel} /> : null}
        <MerchantRow merchant={deal.merchant} />
        <Row
          icon={CalendarDays}
          title={t('deals.validity', { from: formatDate(deal.validFrom), to: formatDate(deal.validTo) })}
        />
        <Row
          icon={Package}
          title={t('deals.stockLeft', { stock: deal.stock })}
          subtitle={t('deals.perUserLimit', { limit: deal.perUserLimit })}
        />
        <Row icon={ShieldCheck} title={t('deals.refundable')} subtitle={t('deals.refundNote')} />
      </RowGroup>
      {deal.terms ? (
        <Section title={t('deals.terms')}>
          <Text>{deal.terms}</Text>
        </Section>
      ) : null}
    </Screen>
  );
}
