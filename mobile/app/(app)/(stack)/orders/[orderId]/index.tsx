import { useLocalSearchParams } from 'expo-router';
import { SignInGate } from '@/components/account/SignInGate';
import { OrderScreen } from '@/components/screens/orders/OrderScreen';

export default function OrderRoute() {
  const { orderId } = useLocalSearchParams<{ orderId: string }>();
  return (
    <SignInGate>
      <OrderScreen orderId={orderId} />
    </SignInGate>
  );
}
