import type { CampaignDetail } from '@tandian/contracts';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { runSignedIn } from '@/hooks/account/useAccount';
import { useCastVote } from '@/hooks/campaigns/useCampaigns';

export function DebateSides({ campaign, isActive }: { campaign: CampaignDetail; isActive: boolean }) {
  const { t } = useTranslation();
  const castVote = useCastVote();
  const { votesA, votesB, ownSide } = campaign;
  const percentageA = votesA === 0 ? 0 : Math.round((100 * votesA) / (votesA + votesB));
  const sides = [
    { side: 'A', label: campaign.sideA, voteCount: votesA, percentage: percentageA },
    { side: 'B', label: campaign.sideB, voteCount: votesB, percentage: votesB === 0 ? 0 : 100 - percentageA },
  ] as const;
  return (
    <View className="flex-row gap-3">
      {sides.map(({ side, label, voteCount, percentage }) => (
        <Card
          key={side}
          className={side === ownSide ? 'flex-1 gap-0.5 border-accent bg-accent-muted' : 'flex-1 gap-0.5'}
        >
          <View className="flex-1 flex-row gap-1">
            <Text weight="semibold" className="flex-1">
              {label}
            </Text>
            {side === ownSide && (
              <View accessible role="img" aria-label={t('campaigns.ownVote')}>
                <Icon icon={CircleCheck} tone="accent" />
              </View>
            )}
          </View>
          <Text variant="title">{percentage}%</Text>
          <Text variant="caption">{t('campaigns.votes', { count: voteCount })}</Text>
          {isActive && !ownSide && (
            <Button
              className="mt-2 px-2"
              label={t('campaigns.vote')}
              accessibilityLabel={t('campaigns.voteFor', { side: label })}
              isDisabled={castVote.isPending}
              needsNetwork
              onPress={() =>
                runSignedIn(() => castVote.mutate({ params: { campaignId: campaign.id }, body: { side } }))
              }
            />
          )}
        </Card>
      ))}
    </View>
  );
}
