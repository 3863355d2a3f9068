import { useLocalSearchParams } from 'expo-router';
import { MembershipScreen } from '@/components/screens/memberships/MembershipScreen';

export default function MembershipRoute() {
  const { merchantId } = useLocalSearchParams<{ merchantId: string }>();
  return <MembershipScreen merchantId={merchantId} />;
}
