import type { CampaignDetail, Deal } from '@tandian/contracts';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useCampaignTiming } from '@/components/campaign/useCampaignTiming';
import { BuyButton } from '@/components/deal/BuyButton';
import { DealCard } from '@/components/deal/DealCard';
import { useSaleWindowLabel } from '@/components/deal/useSaleWindowLabel';
import { Button } from '@/components/ui/Button';
import type { QueryState } from '@/components/ui/QueryView';
import { PendingScreen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { runSignedIn } from '@/hooks/account/useAccount';
import { useCampaign, useDrawRedPacket } from '@/hooks/campaigns/useCampaigns';
import { joinDetails } from '@/utils/joinDetails';
import { CampaignFrame } from './CampaignFrame';
import { DebateSides } from './DebateSides';
import { DrawCard, getDrawState } from './DrawCard';

function EventDeal({ deal }: { deal: Deal }) {
  const { t } = useTranslation();
  const saleWindowLabel = useSaleWindowLabel(deal);
  return (
    <DealCard
      deal={deal}
      caption={joinDetails(t('deals.stockLeft', { stock: deal.stock }), !deal.isOnSale && saleWindowLabel)}
      trailing={<BuyButton deal={deal} size="small" />}
      onPress={() => router.push(`/deals/${deal.id}`)}
    />
  );
}

function LoadedCampaign({ campaign, query }: { campaign: CampaignDetail; query: QueryState<unknown> }) {
  const { t } = useTranslation();
  const drawRedPacket = useDrawRedPacket();
  const { phase, countdown } = useCampaignTiming(campaign);
  const drawState = getDrawState(campaign, phase === 'active');
  const isDebate = campaign.kind === 'debate';
  const footer =
    drawState === 'ready' || drawState === 'needsVote' ? (
      <Button
        label={t('campaigns.draw')}
        isDisabled={drawState === 'needsVote'}
        isLoading={drawRedPacket.isPending}
        needsNetwork
        onPress={() => runSignedIn(() => drawRedPacket.mutate({ params: { campaignId: campaign.id } }))}
      />
    ) : (
      <Button label={t('vouchers.findDeal')} onPress={() => router.dismissTo('/search')} />
    );
  return (
    <CampaignFrame
      title={t(`campaigns.kinds.${campaign.kind}`)}
      topic={campaign.topic}
      details={joinDetails(isDebate && t('campaigns.votes', { count: campaign.votesA + campaign.votesB }), countdown)}
      query={query}
      footer={footer}
    >
      {isDebate && <DebateSides campaign={campaign} isActive={phase === 'active'} />}
      <DrawCard campaign={campaign} state={drawState} />
      {campaign.deals.length > 0 && (
        <Section title={t('campaigns.deals')}>
          {campaign.deals.map((deal) => (
            <EventDeal key={deal.id} deal={deal} />
          ))}
        </Section>
      )}
      <Section title={t('campaigns.rules')}>
        <Text tone="foreground-muted">{campaign.rules}</Text>
      </Section>
    </CampaignFrame>
  );
}

export function CampaignScreen({ campaignId }: { campaignId: string }) {
  const query = useCampaign(campaignId);
  return query.data ? <LoadedCampaign campaign={query.data} query={query} /> : <PendingScreen query={query} />;
}
