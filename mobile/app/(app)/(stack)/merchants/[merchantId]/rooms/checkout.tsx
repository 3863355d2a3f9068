import { useLocalSearchParams } from 'expo-router';
import { SignInGate } from '@/components/account/SignInGate';
import { HotelCheckoutScreen } from '@/components/screens/hotels/HotelCheckoutScreen';

export default function HotelCheckoutRoute() {
  const { merchantId, roomTypeId, checkIn, checkOut, arrivalTime } = useLocalSearchParams<{
    merchantId: string;
    roomTypeId: string;
    checkIn: string;
    checkOut: string;
    arrivalTime?: string;
  }>();
  return (
    <SignInGate>
      <HotelCheckoutScreen
        merchantId={merchantId}
        roomTypeId={roomTypeId}
        checkIn={checkIn}
        checkOut={checkOut}
        arrivalTime={arrivalTime}
      />
    </SignInGate>
  );
}
