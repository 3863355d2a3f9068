import { useLocalSearchParams } from 'expo-router';
import { SignInGate } from '@/components/account/SignInGate';
import { BookingScreen } from '@/components/screens/bookings/BookingScreen';

export default function BookingRoute() {
  const { bookingId } = useLocalSearchParams<{ bookingId: string }>();
  return (
    <SignInGate>
      <BookingScreen bookingId={bookingId} />
    </SignInGate>
  );
}
