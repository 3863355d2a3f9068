import { SignInGate } from '@/components/account/SignInGate';
import { ClaimsScreen } from '@/components/screens/claims/ClaimsScreen';

export default function ClaimsRoute() {
  return (
    <SignInGate>
      <ClaimsScreen />
    </SignInGate>
  );
}
