import { useLocalSearchParams } from 'expo-router';
import { SignInGate } from '@/components/account/SignInGate';
import { DealCheckoutScreen } from '@/components/screens/deals/DealCheckoutScreen';

export default function DealCheckoutRoute() {
  const { dealId } = useLocalSearchParams<{ dealId: string }>();
  return (
    <SignInGate>
      <DealCheckoutScreen dealId={dealId} />
    </SignInGate>
  );
}
