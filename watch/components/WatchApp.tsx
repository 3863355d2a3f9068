import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { View } from 'react-native';
import { ThemeScope } from '@/components/ui/ThemeScope';
import type { RequestError } from '@/http/requestError';
import { useWatchStartup } from '../hooks/useWatchStartup';
import { i18n } from '../services/i18n';
import { type WatchServices, WatchServicesContext } from '../services/watchServices';
import { useTokenStore } from '../stores/accountStore';
import { PairedScreens } from './PairedScreens';
import { PairingScreen } from './screens/PairingScreen';

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: RequestError;
  }
}

function createQueryClient(): QueryClient {
  // With `gcTime` 0, no response stays in memory after unpairing has unmounted its screen.
  const options = { networkMode: 'always', retry: false, gcTime: 0 } as const;
  return new QueryClient({ defaultOptions: { queries: options, mutations: options } });
}

export function WatchApp({ services }: { services: WatchServices }) {
  const [queryClient] = useState(createQueryClient);
  const isReady = useWatchStartup(services.secureStorage);
  const isPaired = useTokenStore((state) => state.watchToken !== null);
  return (
    <WatchServicesContext value={services}>
      <I18nextProvider i18n={i18n}>
        <QueryClientProvider client={queryClient}>
          <ThemeScope>
            <View className="flex-1 bg-ink">{isReady && (isPaired ? <PairedScreens /> : <PairingScreen />)}</View>
          </ThemeScope>
        </QueryClientProvider>
      </I18nextProvider>
    </WatchServicesContext>
  );
}
