import { useLocalSearchParams } from 'expo-router';
import { MenuScreen } from '@/components/screens/takeout/MenuScreen';

export default function MenuRoute() {
  const { merchantId } = useLocalSearchParams<{ merchantId: string }>();
  return <MenuScreen merchantId={merchantId} />;
}
