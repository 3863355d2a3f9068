import { SignInGate } from '@/components/account/SignInGate';
import { OrdersScreen } from '@/components/screens/orders/OrdersScreen';

export default function OrdersRoute() {
  return (
    <SignInGate>
      <OrdersScreen />
    </SignInGate>
  );
}
