import { useLocalSearchParams } from 'expo-router';
import { SignInGate } from '@/components/account/SignInGate';
import { WriteProductReviewScreen } from '@/components/screens/products/WriteProductReviewScreen';

export default function WriteProductReviewRoute() {
  const { productId } = useLocalSearchParams<{ productId: string }>();
  return (
    <SignInGate>
      <WriteProductReviewScreen productId={productId} />
    </SignInGate>
  );
}
