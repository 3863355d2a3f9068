import { useLocalSearchParams } from 'expo-router';
import { RankingsScreen } from '@/components/screens/rankings/RankingsScreen';

export default function RankingsRoute() {
  const { cityId, kind } = useLocalSearchParams<{ cityId: string; kind: string }>();
  return <RankingsScreen cityId={cityId} kind={kind} />;
}
