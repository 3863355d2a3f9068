import { useLocalSearchParams } from 'expo-router';
import { SignInGate } from '@/components/account/SignInGate';
import { ClaimMerchantScreen } from '@/components/screens/claims/ClaimMerchantScreen';

export default function ClaimMerchantRoute() {
  const { merchantId } = useLocalSearchParams<{ merchantId: string }>();
  return (
    <SignInGate>
      <ClaimMerchantScreen merchantId={merchantId} />
    </SignInGate>
  );
}
