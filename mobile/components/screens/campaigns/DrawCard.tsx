import { type CampaignDetail, PAYMENT_CURRENCY } from '@tandian/contracts';
import { useTranslation } from 'react-i18next';
import { useRedPacketTerms } from '@/components/campaign/useRedPacketTerms';
import { Card } from '@/components/ui/Card';
import { Heading } from '@/components/ui/Heading';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/app/useFormatters';
import { Envelope } from './Envelope';

export type DrawState = 'won' | 'exhausted' | 'inactive' | 'needsVote' | 'ready';

export function getDrawState(campaign: CampaignDetail, isActive: boolean): DrawState {
  if (campaign.ownPacket) {
    return 'won';
  }
  if (campaign.isPoolExhausted) {
    return 'exhausted';
  }
  if (!isActive) {
    return 'inactive';
  }
  return campaign.kind === 'debate' && !campaign.ownSide ? 'needsVote' : 'ready';
}

export function DrawCard({ campaign, state }: { campaign: CampaignDetail; state: DrawState }) {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const describeTerms = useRedPacketTerms();
  const { ownPacket } = campaign;
  const offer = t('campaigns.offer', {
    maxAmount: formatPrice(campaign.maxAmount, PAYMENT_CURRENCY),
    minSpend: formatPrice(campaign.minSpend, PAYMENT_CURRENCY),
  });
  return (
    <Card className="items-center gap-2 py-6">
      <Envelope amountText={ownPacket && formatPrice(ownPacket.amount, ownPacket.currency)} />
      <Heading aria-live="polite" className="text-center">
        {t(`campaigns.drawStates.${state}`)}
      </Heading>
      {state !== 'exhausted' && (
        <Text variant="caption" className="text-center">
          {ownPacket ? describeTerms(ownPacket) : offer}
        </Text>
      )}
    </Card>
  );
}
