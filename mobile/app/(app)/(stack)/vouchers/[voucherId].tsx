import { useLocalSearchParams } from 'expo-router';
import { SignInGate } from '@/components/account/SignInGate';
import { VoucherScreen } from '@/components/screens/vouchers/VoucherScreen';

export default function VoucherRoute() {
  const { voucherId } = useLocalSearchParams<{ voucherId: string }>();
  return (
    <SignInGate>
      <VoucherScreen voucherId={voucherId} />
    </SignInGate>
  );
}
