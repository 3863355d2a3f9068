import { Stack } from 'expo-router';
import { ForbiddenScreen } from '@/components/account/ForbiddenScreen';
import { useCurrentUser } from '@/hooks/account/useAccount';

export function AdminLayout() {
  return useCurrentUser()?.role === 'admin' ? <Stack screenOptions={{ headerShown: false }} /> : <ForbiddenScreen />;
}
