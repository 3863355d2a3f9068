import { useLocalSearchParams } from 'expo-router';
import { CampaignScreen } from '@/components/screens/campaigns/CampaignScreen';

export default function CampaignRoute() {
  const { campaignId } = useLocalSearchParams<{ campaignId: string }>();
  return <CampaignScreen campaignId={campaignId} />;
}
