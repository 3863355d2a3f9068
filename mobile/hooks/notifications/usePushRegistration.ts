import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useDeviceServices } from '@/services/deviceServices';
import { usePushStore } from '@/stores/pushStore';
import { useSessionStore } from '@/stores/sessionStore';
import { useApiClient } from '../api/useApiClient';
import { useIsOnline } from '../app/useIsOnline';

/** Keeps the push gateway registered with the current access token. */
export function usePushRegistration(): void {
  const { push } = useDeviceServices();
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  const accessToken = useSessionStore((state) => state.session?.accessToken);
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!accessToken || !isOnline) {
      return;
    }
    const unsubscribe = push.onStatusChange((status) => {
      usePushStore.setState({ isConnected: status === 'connected' });
      if (status === 'connected') {
        // The server replays notifications, but not the ticket and refresh messages that the app missed.
        void queryClient.invalidateQueries();
      } else if (status === 'unauthenticated') {
        // After a failed refresh, the gateway's next attempt reports this status again.
        apiClient.refreshSession().catch(() => undefined);
      }
    });
    push.register(accessToken);
    return () => {
      push.unregister();
      unsubscribe();
    };
  }, [push, apiClient, queryClient, accessToken, isOnline]);
}
