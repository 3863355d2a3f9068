import { SignInGate } from '@/components/account/SignInGate';
import { ClaimNewMerchantScreen } from '@/components/screens/claims/ClaimNewMerchantScreen';

export default function ClaimNewMerchantRoute() {
  return (
    <SignInGate>
      <ClaimNewMerchantScreen />
    </SignInGate>
  );
}
