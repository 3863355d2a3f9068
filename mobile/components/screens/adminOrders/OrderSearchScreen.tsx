import { router } from 'expo-router';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { OrderCard } from '@/components/order/OrderCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { SearchInput } from '@/components/ui/SearchInput';
import { useOrderSearch } from '@/hooks/orders/useAdminOrders';

export function OrderSearchScreen() {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const orders = useOrderSearch(searchText);
  const hint = t('orders.admin.searchHint');
  return (
    <ScreenFrame title={t('admin.tools.orders')}>
      <View className="px-4 py-2">
        <SearchInput label={t('orders.admin.search')} onSubmit={setSearchText} />
      </View>
      {searchText ? (
        <PagedList
          query={orders}
          renderItem={(order) => <OrderCard order={order} onPress={() => router.push(`/admin/orders/${order.id}`)} />}
          empty={{ icon: SearchX, title: t('orders.admin.noMatch'), message: hint }}
        />
      ) : (
        <EmptyState icon={ReceiptText} title={t('orders.admin.findOrder')} message={hint} />
      )}
    </ScreenFrame>
  );
}
