import { useLocalSearchParams } from 'expo-router';
import { EditDealScreen } from '@/components/screens/deals/DealEditorScreen';

export default function EditDealRoute() {
  const { dealId } = useLocalSearchParams<{ dealId: string }>();
  return <EditDealScreen dealId={dealId} />;
}
