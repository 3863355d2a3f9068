import { useLocalSearchParams } from 'expo-router';
import { EditHallScreen } from '@/components/screens/filmConsole/HallEditorScreen';

export default function EditHallRoute() {
  const { hallId } = useLocalSearchParams<{ hallId: string }>();
  return <EditHallScreen hallId={hallId} />;
}
