import { useLocalSearchParams } from 'expo-router';
import { EditGuideScreen } from '@/components/screens/guides/GuideEditorScreen';

export default function EditGuideRoute() {
  const { guideId } = useLocalSearchParams<{ guideId: string }>();
  return <EditGuideScreen guideId={guideId} />;
}
