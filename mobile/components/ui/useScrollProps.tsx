import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useIsOnline } from '@/hooks/app/useIsOnline';
import { useTheme } from '@/hooks/app/useTheme';
import { useBottomInset } from './ScreenFrame';

/** The gutters, keyboard behaviour and pull-to-refresh that every scrolling screen shares. */
export function useScrollProps(onRefresh?: () => Promise<unknown>) {
  const { colors } = useTheme();
  const bottomInset = useBottomInset();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function handleRefresh() {
    setIsRefreshing(true);
    void onRefresh?.().finally(() => setIsRefreshing(false));
  }

  return {
    keyboardShouldPersistTaps: 'handled' as const,
    contentContainerStyle: { gap: 12, paddingHorizontal: 16, paddingTop: 8, paddingBottom: bottomInset + 16 },
    refreshControl: onRefresh && (
      <RefreshControl
        refreshing={isRefreshing && isOnline}
        onRefresh={handleRefresh}
        tintColor={colors['foreground-muted']}
      />
    ),
  };
}
