import { notificationEndpoints } from '@tandian/contracts';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useDeviceServices } from '@/services/deviceServices';
import { usePushStore } from '@/stores/pushStore';
import { useEndpointMutation, useEndpointPages, useEndpointQuery } from '../api/useEndpoint';

export const POLL_INTERVAL_MS = 15_000;

/** Options for a query that push messages keep current. It polls while the socket is down. */
export function useLiveQueryOptions(): { staleTime: number; refetchInterval: number | false } {
  const isConnected = usePushStore((state) => state.isConnected);
  return { staleTime: 0, refetchInterval: isConnected ? false : POLL_INTERVAL_MS };
}

export function useNotifications() {
  return useEndpointPages(notificationEndpoints.listNotifications, { query: {} });
}

export function useUnreadCount(): number {
  return useEndpointQuery(notificationEndpoints.getUnreadCount, {}).data?.unreadCount ?? 0;
}

export function useMarkRead() {
  return useEndpointMutation(notificationEndpoints.markNotificationRead, { meta: { isErrorHandled: true } });
}

export function useMarkAllRead() {
  return useEndpointMutation(notificationEndpoints.markAllNotificationsRead);
}

export function useNotificationSettings() {
  return useEndpointQuery(notificationEndpoints.getNotificationSettings, {});
}

export function useUpdateNotificationSettings() {
  return useEndpointMutation(notificationEndpoints.updateNotificationSettings);
}

/** Checked again when the app returns from the system settings. */
export function useNotificationPermission() {
  const { notifications } = useDeviceServices();
  return useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => notifications.checkPermission({ canPrompt: false }),
    staleTime: 0,
    networkMode: 'always',
  });
}

export function useRequestNotificationPermission() {
  const { notifications } = useDeviceServices();
  return useMutation({
    mutationFn: () => notifications.checkPermission({ canPrompt: true }),
    meta: { isErrorHandled: true },
  });
}
