import { useLocalSearchParams } from 'expo-router';
import { SignInGate } from '@/components/account/SignInGate';
import { VehicleScreen } from '@/components/screens/vehicles/VehicleScreen';

export default function VehicleRoute() {
  const { vehicleId } = useLocalSearchParams<{ vehicleId: string }>();
  return (
    <SignInGate>
      <VehicleScreen vehicleId={vehicleId} />
    </SignInGate>
  );
}
