import { useLocalSearchParams } from 'expo-router';
import { ClassRecordingsScreen } from '@/components/screens/gallery/ClassRecordingsScreen';

export default function ClassRecordingsRoute() {
  const { merchantId } = useLocalSearchParams<{ merchantId: string }>();
  return <ClassRecordingsScreen merchantId={merchantId} />;
}
