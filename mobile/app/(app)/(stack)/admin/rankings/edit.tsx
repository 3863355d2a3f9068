import { useLocalSearchParams } from 'expo-router';
import { RankingEditorScreen } from '@/components/screens/rankings/RankingEditorScreen';

export default function RankingEditorRoute() {
  const { cityId, kind } = useLocalSearchParams<{ cityId: string; kind: string }>();
  return <RankingEditorScreen cityId={cityId} kind={kind} />;
}
