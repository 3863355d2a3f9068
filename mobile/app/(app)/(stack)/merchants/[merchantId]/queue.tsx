import { useLocalSearchParams } from 'expo-router';
import { QueueScreen } from '@/components/screens/queue/QueueScreen';

export default function QueueRoute() {
  const { merchantId } = useLocalSearchParams<{ merchantId: string }>();
  return <QueueScreen merchantId={merchantId} />;
}
