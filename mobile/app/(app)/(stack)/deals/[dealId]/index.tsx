import { useLocalSearchParams } from 'expo-router';
import { DealScreen } from '@/components/screens/deals/DealScreen';

export default function DealRoute() {
  const { dealId } = useLocalSearchParams<{ dealId: string }>();
  return <DealScreen dealId={dealId} />;
}
