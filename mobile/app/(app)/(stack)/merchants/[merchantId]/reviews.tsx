import { useLocalSearchParams } from 'expo-router';
import { ReviewListScreen } from '@/components/screens/reviews/ReviewListScreen';

export default function ReviewListRoute() {
  const { merchantId } = useLocalSearchParams<{ merchantId: string }>();
  return <ReviewListScreen merchantId={merchantId} />;
}
