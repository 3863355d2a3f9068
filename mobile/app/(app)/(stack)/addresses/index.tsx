import { SignInGate } from '@/components/account/SignInGate';
import { AddressesScreen } from '@/components/screens/addresses/AddressesScreen';

export default function AddressesRoute() {
  return (
    <SignInGate>
      <AddressesScreen />
    </SignInGate>
  );
}
