import { QueryClientProvider } from '@tanstack/react-query';
import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { ThemeScope } from '@/components/ui/ThemeScope';
import { Toast } from '@/components/ui/Toast';
import { ApiClientContext } from '@/hooks/api/useApiClient';
import { useAppStartup } from '@/hooks/app/useAppStartup';
import { useTheme } from '@/hooks/app/useTheme';
import { createApiClient } from '@/http/apiClient';
import { createQueryClient } from '@/http/queryClient';
import { useDeviceServices } from '@/services/deviceServices';
import { getSession, setSession } from '@/stores/sessionStore';
import { showToast } from '@/stores/toastStore';
import { translateError } from '@/utils/translateError';

function ThemedNavigator() {
  const { colorScheme, colors } = useTheme();
  const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
  return (
    <ThemeProvider value={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      <ThemeScope>
        <Stack screenOptions={{ headerShown: false }} />
        <Toast />
      </ThemeScope>
    </ThemeProvider>
  );
}

export function RootLayout() {
  const { apiUrl } = useDeviceServices();
  const [apiClient] = useState(() => createApiClient(apiUrl, { getSession, setSession }));
  const [queryClient] = useState(() => createQueryClient((error) => showToast(translateError(error))));
  const isReady = useAppStartup(queryClient);
  useEffect(() => () => queryClient.clear(), [queryClient]);

  if (!isReady) {
    return null;
  }
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ApiClientContext value={apiClient}>
          <QueryClientProvider client={queryClient}>
            <ThemedNavigator />
          </QueryClientProvider>
        </ApiClientContext>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
