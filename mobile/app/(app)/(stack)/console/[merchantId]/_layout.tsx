import { useLocalSearchParams } from 'expo-router';
import { SignInGate } from '@/components/account/SignInGate';
import { ConsoleLayout } from '@/components/screens/console/ConsoleLayout';

export default function ConsoleLayoutRoute() {
  const { merchantId } = useLocalSearchParams<{ merchantId: string }>();
  return (
    <SignInGate>
      <ConsoleLayout merchantId={merchantId} />
    </SignInGate>
  );
}
