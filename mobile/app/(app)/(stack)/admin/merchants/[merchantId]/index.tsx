import { useLocalSearchParams } from 'expo-router';
import { AdminMerchantScreen } from '@/components/screens/admin/AdminMerchantScreen';

export default function AdminMerchantRoute() {
  const { merchantId } = useLocalSearchParams<{ merchantId: string }>();
  return <AdminMerchantScreen merchantId={merchantId} />;
}
