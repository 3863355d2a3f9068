import { SignInGate } from '@/components/account/SignInGate';
import { NewVehicleScreen } from '@/components/screens/vehicles/NewVehicleScreen';

export default function NewVehicleRoute() {
  return (
    <SignInGate>
      <NewVehicleScreen />
    </SignInGate>
  );
}
