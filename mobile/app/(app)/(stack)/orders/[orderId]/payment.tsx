import { useLocalSearchParams } from 'expo-router';
import { SignInGate } from '@/components/account/SignInGate';
import { PaymentScreen } from '@/components/screens/payment/PaymentScreen';

export default function PaymentRoute() {
  const { orderId } = useLocalSearchParams<{ orderId: string }>();
  return (
    <SignInGate>
      <PaymentScreen orderId={orderId} />
    </SignInGate>
  );
}
