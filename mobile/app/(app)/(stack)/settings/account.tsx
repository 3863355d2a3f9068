import { SignInGate } from '@/components/account/SignInGate';
import { AccountDataScreen } from '@/components/screens/me/AccountDataScreen';

export default function AccountDataRoute() {
  return (
    <SignInGate>
      <AccountDataScreen />
    </SignInGate>
  );
}
