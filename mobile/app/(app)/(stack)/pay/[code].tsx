import { useLocalSearchParams } from 'expo-router';
import { SignInGate } from '@/components/account/SignInGate';
import { ScannedBillScreen } from '@/components/screens/scan/BillScreen';

export default function ScannedBillRoute() {
  const { code } = useLocalSearchParams<{ code: string }>();
  return (
    <SignInGate>
      <ScannedBillScreen code={code} />
    </SignInGate>
  );
}
