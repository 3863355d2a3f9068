import { Stack } from 'expo-router';
import { PushConnection } from '@/components/notification/PushConnection';
import { CityPickerScreen } from '@/components/screens/cities/CityPickerScreen';
import { usePendingSignOut } from '@/hooks/account/useSignOut';
import { useProfileSync } from '@/hooks/cities/useCities';
import { useVoucherPrefetch } from '@/hooks/vouchers/useVouchers';
import { useCityStore } from '@/stores/cityStore';

function AppStack() {
  useProfileSync();
  usePendingSignOut();
  useVoucherPrefetch();
  return (
    <>
      <Stack screenOptions={{ headerShown: false }} />
      <PushConnection />
    </>
  );
}

/** Every screen needs a city, so the first launch starts with the picker. */
export function AppLayout() {
  const hasCity = useCityStore((state) => state.city !== null);
  return hasCity ? <AppStack /> : <CityPickerScreen isFirstLaunch />;
}
