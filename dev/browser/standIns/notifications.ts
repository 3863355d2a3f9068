import type { NotificationService } from '@/services/notifications/notificationService';
import { showToast } from '@/stores/toastStore';

/** Displays a notification as a toast. The preview has no lock screen, so it schedules nothing. */
export const browserNotifications: NotificationService = {
  checkPermission: async () => true,
  showNotification: ({ title, body }) => showToast(`${title}\n${body}`),
  scheduleNotifications: () => undefined,
  clearNotifications: () => undefined,
  onOpen: () => () => undefined,
  startForegroundService: () => undefined,
  stopForegroundService: () => undefined,
};
