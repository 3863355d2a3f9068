import { SignInGate } from '@/components/account/SignInGate';
import { MyReviewsScreen } from '@/components/screens/reviews/MyReviewsScreen';

export default function MyReviewsRoute() {
  return (
    <SignInGate>
      <MyReviewsScreen />
    </SignInGate>
  );
}
