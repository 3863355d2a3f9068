import { useLocalSearchParams } from 'expo-router';
import { MerchantHoursScreen } from '@/components/screens/merchantProfile/MerchantHoursScreen';

export default function MerchantHoursRoute() {
  const { merchantId } = useLocalSearchParams<{ merchantId: string }>();
  return <MerchantHoursScreen role="admin" merchantId={merchantId} />;
}
