import { useLocalSearchParams } from 'expo-router';
import { SignInGate } from '@/components/account/SignInGate';
import { BillScreen } from '@/components/screens/scan/BillScreen';

export default function BillRoute() {
  const { merchantId } = useLocalSearchParams<{ merchantId: string }>();
  return (
    <SignInGate>
      <BillScreen merchantId={merchantId} />
    </SignInGate>
  );
}
