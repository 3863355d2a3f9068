import { useLocalSearchParams } from 'expo-router';
import { EditCampaignScreen } from '@/components/screens/campaigns/CampaignEditorScreen';

export default function EditCampaignRoute() {
  const { campaignId } = useLocalSearchParams<{ campaignId: string }>();
  return <EditCampaignScreen campaignId={campaignId} />;
}
