import type { Menu } from '@tandian/contracts';
import { router } from 'expo-router';
import Store from 'lucide-react-native/icons/store';
import { useTranslation } from 'react-i18next';
import { DeliveryTermsSummary } from '@/components/takeout/DeliveryTermsSummary';
import { MenuList } from '@/components/takeout/MenuList';
import { IconButton } from '@/components/ui/IconButton';
import type { QueryState } from '@/components/ui/QueryView';
import { PendingScreen } from '@/components/ui/Screen';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useMenu, usePricedCart } from '@/hooks/takeout/useMenus';
import { CartBar } from './CartBar';
import { CartControl } from './CartControl';
import { TakeoutNotices } from './TakeoutNotices';

function OrderableMenu({ menu, query }: { menu: Menu; query: QueryState<Menu> }) {
  const { t } = useTranslation();
  const { getMerchantName } = useFormatters();
  const cart = usePricedCart(menu);
  const { merchant, terms } = menu;
  return (
    <ScreenFrame
      title={getMerchantName(merchant)}
      headerRight={
        <IconButton
          icon={Store}
          label={t('takeout.viewMerchant')}
          onPress={() => router.push(`/merchants/${merchant.id}`)}
        />
      }
      footer={cart.lines.length > 0 && <CartBar menu={menu} cart={cart} />}
    >
      <MenuList
        menu={menu}
        query={query}
        emptyMessage={t('takeout.emptyMenuMessage')}
        header={
          <>
            <DeliveryTermsSummary terms={terms} currency={merchant.currency} />
            <TakeoutNotices menu={menu} />
          </>
        }
        renderControls={(item) => <CartControl menu={menu} item={item} />}
      />
    </ScreenFrame>
  );
}

export function MenuScreen({ merchantId }: { merchantId: string }) {
  const query = useMenu(merchantId);
  return query.data ? <OrderableMenu menu={query.data} query={query} /> : <PendingScreen query={query} />;
}
