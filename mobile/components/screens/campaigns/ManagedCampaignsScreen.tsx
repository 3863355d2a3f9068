import { getCampaignPhase, type ManagedCampaign, PAYMENT_CURRENCY } from '@tandian/contracts';
import { router } from 'expo-router';
import Gift from 'lucide-react-native/icons/gift';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { PagedList } from '@/components/ui/PagedList';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useManagedCampaigns } from '@/hooks/campaigns/useCampaigns';
import { getServerTime } from '@/http/serverClock';
import { joinDetails } from '@/utils/joinDetails';

function CampaignCard({ campaign }: { campaign: ManagedCampaign }) {
  const { t } = useTranslation();
  const { formatDay, formatPrice } = useFormatters();
  const { kind, poolBudget, poolSpent } = campaign;
  const phase = getCampaignPhase(campaign, getServerTime());
  const budgetLabel = t('campaigns.editor.budgetUse', {
    spent: formatPrice(poolSpent, PAYMENT_CURRENCY),
    remaining: formatPrice(poolBudget - poolSpent, PAYMENT_CURRENCY),
  });
  return (
    <Card onPress={() => router.push(`/admin/campaigns/${campaign.id}`)} className="gap-2">
      <View className="flex-row items-start gap-2">
        <Text variant="item" className="flex-1">
          {campaign.topic}
        </Text>
        <Badge label={t(`campaigns.phases.${phase}`)} tone={phase === 'active' ? 'success' : 'foreground-muted'} />
      </View>
      <Text variant="caption">
        {joinDetails(
          t(`campaigns.kinds.${kind}`),
          `${formatDay(campaign.startsAt)} – ${formatDay(campaign.endsAt)}`,
          kind === 'debate' && t('campaigns.votes', { count: campaign.votesA + campaign.votesB }),
        )}
      </Text>
      <ProgressBar
        percent={campaign.isPoolExhausted ? 100 : (100 * poolSpent) / poolBudget}
        label={t('campaigns.editor.poolBudget')}
      />
      <Text variant="caption" tone="foreground">
        {budgetLabel}
      </Text>
    </Card>
  );
}

export function ManagedCampaignsScreen() {
  const { t } = useTranslation();
  const campaigns = useManagedCampaigns();
  return (
    <ScreenFrame
      title={t('admin.tools.campaigns')}
      footer={
        <Button icon={Plus} label={t('campaigns.editor.create')} onPress={() => router.push('/admin/campaigns/new')} />
      }
    >
      <PagedList
        query={campaigns}
        renderItem={(campaign) => <CampaignCard campaign={campaign} />}
        empty={{ icon: Gift, title: t('campaigns.editor.empty'), message: t('campaigns.editor.emptyHint') }}
      />
    </ScreenFrame>
  );
}
