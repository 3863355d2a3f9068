import { useLocalSearchParams } from 'expo-router';
import { AdminOrderScreen } from '@/components/screens/adminOrders/AdminOrderScreen';

export default function AdminOrderRoute() {
  const { orderId } = useLocalSearchParams<{ orderId: string }>();
  return <AdminOrderScreen orderId={orderId} />;
}
