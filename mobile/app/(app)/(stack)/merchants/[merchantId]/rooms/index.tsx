import { useLocalSearchParams } from 'expo-router';
import { RoomsScreen } from '@/components/screens/hotels/RoomsScreen';

export default function RoomsRoute() {
  const { merchantId } = useLocalSearchParams<{ merchantId: string }>();
  return <RoomsScreen merchantId={merchantId} />;
}
