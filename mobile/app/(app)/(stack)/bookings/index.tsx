import { SignInGate } from '@/components/account/SignInGate';
import { OwnBookingsScreen } from '@/components/screens/bookings/OwnBookingsScreen';

export default function OwnBookingsRoute() {
  return (
    <SignInGate>
      <OwnBookingsScreen />
    </SignInGate>
  );
}
