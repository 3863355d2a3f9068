import type { WatchMerchant, WatchSnapshot } from '@tandian/contracts';
import { View } from 'react-native';
import { usePosition } from '../hooks/usePosition';
import { useScreenStack } from '../hooks/useScreenStack';
import { useSnapshot } from '../hooks/useSnapshot';
import { HomeScreen } from './screens/HomeScreen';
import { MerchantScreen } from './screens/MerchantScreen';
import { NearbyScreen } from './screens/NearbyScreen';
import { PendingScreen } from './screens/PendingScreen';
import { VoucherScreen } from './screens/VoucherScreen';
import { VouchersScreen } from './screens/VouchersScreen';

type Route =
  | { name: 'nearby' }
  | { name: 'merchant'; merchant: WatchMerchant }
  | { name: 'vouchers' }
  | { name: 'voucher'; voucherId: string };

export function PairedScreens() {
  const { routes, pushRoute, popRoute } = useScreenStack<Route>();
  const currentRoute = routes.at(-1);
  const { position, isLocating } = usePosition(currentRoute?.name === 'nearby');
  const { snapshot, error, refetch } = useSnapshot(position);
  const isCached = error !== null;

  function renderRoute(route: Route, { vouchers, ...nearby }: WatchSnapshot) {
    switch (route.name) {
      case 'nearby':
        return (
          <NearbyScreen
            {...nearby}
            isLocating={isLocating}
            isCached={isCached}
            onBack={popRoute}
            onOpen={(merchant) => pushRoute({ name: 'merchant', merchant })}
          />
        );
      case 'merchant':
        return <MerchantScreen merchant={route.merchant} onBack={popRoute} />;
      case 'vouchers':
        return (
          <VouchersScreen
            vouchers={vouchers}
            isCached={isCached}
            onBack={popRoute}
            onOpen={(voucherId) => pushRoute({ name: 'voucher', voucherId })}
          />
        );
      case 'voucher':
        return <VoucherScreen voucher={vouchers.find(({ id }) => id === route.voucherId)} onBack={popRoute} />;
    }
  }

  if (!snapshot) {
    return <PendingScreen error={error} onRetry={refetch} />;
  }
  if (!currentRoute) {
    return <HomeScreen voucherCount={snapshot.vouchers.length} onOpen={(name) => pushRoute({ name })} />;
  }
  // A covered list stays mounted, so it keeps its scroll offset.
  return routes.map((route) => (
    <View key={route.name} aria-hidden={route !== currentRoute} className="absolute inset-0 bg-ink">
      {renderRoute(route, snapshot)}
    </View>
  ));
}
