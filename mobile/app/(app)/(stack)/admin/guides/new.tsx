import { useLocalSearchParams } from 'expo-router';
import { NewGuideScreen } from '@/components/screens/guides/GuideEditorScreen';

export default function NewGuideRoute() {
  const { cityId, section } = useLocalSearchParams<{ cityId: string; section: string }>();
  return <NewGuideScreen cityId={cityId} section={section} />;
}
