import { useLocalSearchParams } from 'expo-router';
import { SignInGate } from '@/components/account/SignInGate';
import { EditAddressScreen } from '@/components/screens/addresses/AddressEditorScreen';

export default function EditAddressRoute() {
  const { addressId } = useLocalSearchParams<{ addressId: string }>();
  return (
    <SignInGate>
      <EditAddressScreen addressId={addressId} />
    </SignInGate>
  );
}
