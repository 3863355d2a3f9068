import { useQueryClient } from '@tanstack/react-query';
import { type BottomTabBarProps, Tabs } from 'expo-router/js-tabs';
import House from 'lucide-react-native/icons/house';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Search from 'lucide-react-native/icons/search';
import UserRound from 'lucide-react-native/icons/user-round';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/components/ui/Icon';
import { BottomInsetContext } from '@/components/ui/ScreenFrame';
import { Text } from '@/components/ui/Text';

const TABS = [
  { routeName: 'index', label: 'home', icon: House },
  { routeName: 'search', label: 'search', icon: Search },
  { routeName: 'scan', label: 'scan', icon: ScanLine },
  { routeName: 'wallet', label: 'wallet', icon: Wallet },
  { routeName: 'me', label: 'me', icon: UserRound },
] as const;

/** Includes the raised centre action. */
const TAB_BAR_HEIGHT = 76;

function useTabBarOffset(): number {
  return Math.max(useSafeAreaInsets().bottom, 12);
}

function TabBar({ state, navigation }: BottomTabBarProps) {
  const { t } = useTranslation();
  const bottom = useTabBarOffset();
  return (
    <View className="absolute inset-x-4" style={{ bottom, height: TAB_BAR_HEIGHT }}>
      <View
        className="absolute inset-x-0 bottom-0 h-16 rounded-full border border-border bg-surface"
        style={{ boxShadow: '0 6px 20px rgba(0, 0, 0, 0.12)' }}
      />
      <View role="tablist" className="flex-1 flex-row px-2">
        {TABS.map(({ routeName, label, icon }) => {
          const isSelected = state.routes[state.index]?.name === routeName;
          const tone = isSelected ? 'foreground' : 'foreground-muted';
          return (
            <Pressable
              key={routeName}
              role="tab"
              aria-label={t(`common.tabs.${label}`)}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(routeName)}
              className="flex-1 items-center active:opacity-70"
            >
              {routeName === 'scan' ? (
                <View className="h-16 w-16 items-center justify-center rounded-full border-4 border-background bg-foreground">
                  <Icon icon={icon} size={24} tone="background" />
                </View>
              ) : (
                <View className="flex-1 items-center justify-center gap-0.5 pt-3">
                  <Icon icon={icon} size={22} tone={tone} />
                  <Text variant="micro" weight={isSelected ? 'bold' : 'medium'} tone={tone} maxFontSizeMultiplier={1.2}>
                    {t(`common.tabs.${label}`)}
                  </Text>
                </View>
              )}
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}

export function TabsLayout() {
  const queryClient = useQueryClient();
  const bottomInset = useTabBarOffset() + TAB_BAR_HEIGHT;
  // Tabs stay mounted, so returning to one refreshes its stale data.
  const screenListeners = {
    focus: () => void queryClient.refetchQueries({ type: 'active', stale: true }, { cancelRefetch: false }),
  };
  return (
    <BottomInsetContext value={bottomInset}>
      <Tabs
        screenOptions={{ headerShown: false }}
        screenListeners={screenListeners}
        tabBar={(props) => <TabBar {...props} />}
      />
    </BottomInsetContext>
  );
}
