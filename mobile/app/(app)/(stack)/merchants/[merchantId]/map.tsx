import { useLocalSearchParams } from 'expo-router';
import { MerchantMapScreen } from '@/components/screens/search/MerchantMapScreen';

export default function MerchantMapRoute() {
  const { merchantId } = useLocalSearchParams<{ merchantId: string }>();
  return <MerchantMapScreen merchantId={merchantId} />;
}
