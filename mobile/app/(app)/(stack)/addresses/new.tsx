import { SignInGate } from '@/components/account/SignInGate';
import { AddressEditorScreen } from '@/components/screens/addresses/AddressEditorScreen';

export default function AddressEditorRoute() {
  return (
    <SignInGate>
      <AddressEditorScreen />
    </SignInGate>
  );
}
