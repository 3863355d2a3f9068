import { useLocalSearchParams } from 'expo-router';
import { MerchantScreen } from '@/components/screens/merchant/MerchantScreen';

export default function MerchantRoute() {
  const { merchantId } = useLocalSearchParams<{ merchantId: string }>();
  return <MerchantScreen merchantId={merchantId} />;
}
