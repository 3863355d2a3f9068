import { useLocalSearchParams } from 'expo-router';
import { SignInGate } from '@/components/account/SignInGate';
import { WriteReviewScreen } from '@/components/screens/reviews/WriteReviewScreen';

export default function WriteReviewRoute() {
  const { merchantId } = useLocalSearchParams<{ merchantId: string }>();
  return (
    <SignInGate>
      <WriteReviewScreen merchantId={merchantId} />
    </SignInGate>
  );
}
