import type { NotificationService } from './notificationService';

export const nativeNotifications: NotificationService = {};
