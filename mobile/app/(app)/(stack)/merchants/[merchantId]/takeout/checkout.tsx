import { useLocalSearchParams } from 'expo-router';
import { SignInGate } from '@/components/account/SignInGate';
import { TakeoutCheckoutScreen } from '@/components/screens/takeout/TakeoutCheckoutScreen';

export default function TakeoutCheckoutRoute() {
  const { merchantId } = useLocalSearchParams<{ merchantId: string }>();
  return (
    <SignInGate>
      <TakeoutCheckoutScreen merchantId={merchantId} />
    </SignInGate>
  );
}
