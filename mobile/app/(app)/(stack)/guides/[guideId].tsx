import { useLocalSearchParams } from 'expo-router';
import { GuideScreen } from '@/components/screens/guides/GuideScreen';

export default function GuideRoute() {
  const { guideId } = useLocalSearchParams<{ guideId: string }>();
  return <GuideScreen guideId={guideId} />;
}
