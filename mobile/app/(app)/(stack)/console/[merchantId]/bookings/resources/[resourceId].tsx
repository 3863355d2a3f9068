import { useLocalSearchParams } from 'expo-router';
import { EditResourceScreen } from '@/components/screens/bookings/ResourceEditorScreen';

export default function EditResourceRoute() {
  const { resourceId } = useLocalSearchParams<{ resourceId: string }>();
  return <EditResourceScreen resourceId={resourceId} />;
}
