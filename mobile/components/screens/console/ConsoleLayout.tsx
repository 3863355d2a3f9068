import { Stack } from 'expo-router';
import { ForbiddenScreen } from '@/components/account/ForbiddenScreen';
import { PendingScreen } from '@/components/ui/Screen';
import { ConsoleMerchantContext, useManagedMerchants } from '@/hooks/console/useManagedMerchants';

export function ConsoleLayout({ merchantId }: { merchantId: string }) {
  const query = useManagedMerchants();
  const merchant = query.data?.items.find(({ id }) => id === merchantId);
  if (!merchant) {
    return query.data && !query.isFetching ? <ForbiddenScreen /> : <PendingScreen query={query} />;
  }
  return (
    <ConsoleMerchantContext value={merchant}>
      <Stack screenOptions={{ headerShown: false }} />
    </ConsoleMerchantContext>
  );
}
