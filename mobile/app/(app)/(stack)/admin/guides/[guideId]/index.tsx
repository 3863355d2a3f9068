import { useLocalSearchParams } from 'expo-router';
import { GuidePreviewScreen } from '@/components/screens/guides/GuidePreviewScreen';

export default function GuidePreviewRoute() {
  const { guideId } = useLocalSearchParams<{ guideId: string }>();
  return <GuidePreviewScreen guideId={guideId} />;
}
