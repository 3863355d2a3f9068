import type { Deal } from '@tandian/contracts';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { SearchInput } from '@/components/ui/SearchInput';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useTimeLimitedDeals } from '@/hooks/campaigns/useCampaigns';

function DealSearch({ onSelect }: { onSelect: (deal: Deal) => void }) {
  const { t } = useTranslation();
  const { formatPrice, getMerchantName } = useFormatters();
  const [searchText, setSearchText] = useState('');
  const query = useTimeLimitedDeals(searchText);
  return (
    <>
      <SearchInput label={t('campaigns.editor.searchDeals')} onSubmit={setSearchText} />
      <QueryView query={query}>
        {({ items }) =>
          items.length === 0 ? (
            <Notice message={t('campaigns.editor.noDeals')} />
          ) : (
            <RowGroup>
              {items.map((deal) => (
                <Row
                  key={deal.id}
                  title={deal.title}
                  subtitle={getMerchantName(deal.merchant)}
                  value={formatPrice(deal.price, deal.currency)}
                  onPress={() => onSelect(deal)}
                />
              ))}
            </RowGroup>
          )
        }
      </QueryView>
    </>
  );
}

export function EventDealsPicker({ deals, onChange }: { deals: Deal[]; onChange: (deals: Deal[]) => void }) {
  const { t } = useTranslation();
  const { getMerchantName } = useFormatters();
  const [isSearching, setIsSearching] = useState(false);
  const excludeDeal = (deal: Deal) => deals.filter(({ id }) => id !== deal.id);

  function addDeal(deal: Deal) {
    setIsSearching(false);
    onChange([...excludeDeal(deal), deal]);
  }

  return (
    <Section title={t('campaigns.deals')}>
      <RowGroup>
        {deals.map((deal) => (
          <Row
            key={deal.id}
            title={deal.title}
            subtitle={getMerchantName(deal.merchant)}
            trailing={
              <IconButton
                icon={X}
                variant="plain"
                label={t('common.remove', { name: deal.title })}
                onPress={() => onChange(excludeDeal(deal))}
              />
            }
          />
        ))}
        <Row icon={Plus} title={t('campaigns.editor.addDeal')} onPress={() => setIsSearching(true)} />
      </RowGroup>
      {isSearching && (
        <Sheet title={t('campaigns.editor.addDeal')} onClose={() => setIsSearching(false)}>
          <DealSearch onSelect={addDeal} />
        </Sheet>
      )}
    </Section>
  );
}
