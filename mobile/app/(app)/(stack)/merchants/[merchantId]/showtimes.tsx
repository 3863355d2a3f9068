import { useLocalSearchParams } from 'expo-router';
import { ShowtimesScreen } from '@/components/screens/films/ShowtimesScreen';

export default function ShowtimesRoute() {
  const { merchantId, filmId } = useLocalSearchParams<{ merchantId: string; filmId?: string }>();
  return <ShowtimesScreen merchantId={merchantId} filmId={filmId} />;
}
