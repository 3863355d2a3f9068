import type { MenuItem } from '@tandian/contracts';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MenuList } from '@/components/takeout/MenuList';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { PendingScreen } from '@/components/ui/Screen';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { useConsoleMerchant } from '@/hooks/console/useManagedMerchants';
import { useMenu, useSetItemSoldOut } from '@/hooks/takeout/useMenus';

function ItemControls({ item }: { item: MenuItem }) {
  const { t } = useTranslation();
  const merchantId = useConsoleMerchant().id;
  const setSoldOut = useSetItemSoldOut();
  return (
    <View className="flex-row gap-1">
      <Button
        size="small"
        variant={item.isSoldOut ? 'primary' : 'secondary'}
        label={t(item.isSoldOut ? 'takeoutConsole.resumeSale' : 'takeoutConsole.markSoldOut')}
        isLoading={setSoldOut.isPending}
        needsNetwork
        onPress={() =>
          setSoldOut.mutate({ params: { merchantId, itemId: item.id }, body: { isSoldOut: !item.isSoldOut } })
        }
      />
      <IconButton
        icon={Pencil}
        label={t('takeoutConsole.editNamedItem', { name: item.name })}
        onPress={() => router.push(`/console/${merchantId}/menu/${item.id}`)}
      />
    </View>
  );
}

export function ManagedMenuScreen() {
  const { t } = useTranslation();
  const merchantId = useConsoleMerchant().id;
  const query = useMenu(merchantId);
  if (!query.data) {
    return <PendingScreen title={t('takeoutConsole.menuTitle')} query={query} />;
  }
  return (
    <ScreenFrame
      title={t('takeoutConsole.menuTitle')}
      footer={
        <Button
          icon={Plus}
          label={t('takeoutConsole.createItem')}
          onPress={() => router.push(`/console/${merchantId}/menu/new`)}
        />
      }
    >
      <MenuList
        menu={query.data}
        query={query}
        emptyMessage={t('takeoutConsole.emptyMenuMessage')}
        renderControls={(item) => <ItemControls item={item} />}
      />
    </ScreenFrame>
  );
}
