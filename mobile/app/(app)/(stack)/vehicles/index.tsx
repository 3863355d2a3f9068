import { SignInGate } from '@/components/account/SignInGate';
import { VehiclesScreen } from '@/components/screens/vehicles/VehiclesScreen';

export default function VehiclesRoute() {
  return (
    <SignInGate>
      <VehiclesScreen />
    </SignInGate>
  );
}
