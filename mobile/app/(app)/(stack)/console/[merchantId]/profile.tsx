import { useLocalSearchParams } from 'expo-router';
import { MerchantProfileScreen } from '@/components/screens/merchantProfile/MerchantProfileScreen';

export default function MerchantProfileRoute() {
  const { merchantId } = useLocalSearchParams<{ merchantId: string }>();
  return <MerchantProfileScreen merchantId={merchantId} />;
}
