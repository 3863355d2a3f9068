import { useLocalSearchParams } from 'expo-router';
import { SignInGate } from '@/components/account/SignInGate';
import { NewBookingScreen } from '@/components/screens/bookings/NewBookingScreen';

export default function NewBookingRoute() {
  const { merchantId } = useLocalSearchParams<{ merchantId: string }>();
  return (
    <SignInGate>
      <NewBookingScreen merchantId={merchantId} />
    </SignInGate>
  );
}
