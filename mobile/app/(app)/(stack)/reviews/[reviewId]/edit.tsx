import { useLocalSearchParams } from 'expo-router';
import { SignInGate } from '@/components/account/SignInGate';
import { EditReviewScreen } from '@/components/screens/reviews/EditReviewScreen';

export default function EditReviewRoute() {
  const { reviewId } = useLocalSearchParams<{ reviewId: string }>();
  return (
    <SignInGate>
      <EditReviewScreen reviewId={reviewId} />
    </SignInGate>
  );
}
