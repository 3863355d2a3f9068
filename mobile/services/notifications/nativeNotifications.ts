import { createURL } from 'expo-linking';
import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelAllScheduledNotificationsAsync,
  clearLastNotificationResponse,
  dismissAllNotificationsAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  type NotificationResponse,
  type NotificationTriggerInput,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { Platform } from 'react-native';
import BackgroundService from 'react-native-background-actions';
import { i18n } from '../i18n';
import { type LocalNotification, type NotificationService, notificationTargetSchema } from './notificationService';

const CHANNEL_ID = 'alerts';

let lastOperation: Promise<unknown> = Promise.resolve();

setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Runs native calls in order, so that a cancellation cannot overtake the call that it cancels. */
function enqueueOperation(operation: () => Promise<unknown>): void {
  // The system can refuse a call, such as starting a service from the background. The app works without it.
  lastOperation = lastOperation
    .then(operation)
    .catch((error: unknown) => console.warn('Native notification call failed', error));
}

async function ensureChannel(): Promise<void> {
  if (Platform.OS === 'android') {
    await setNotificationChannelAsync(CHANNEL_ID, {
      name: i18n.t('notifications.title'),
      importance: AndroidImportance.HIGH,
    });
  }
}

async function scheduleNotification(
  { title, body, ...target }: LocalNotification,
  trigger: NotificationTriggerInput,
): Promise<void> {
  await ensureChannel();
  await scheduleNotificationAsync({ content: { title, body, sound: true, data: target }, trigger });
}

export const nativeNotifications: NotificationService = {
  async checkPermission({ canPrompt }) {
    // Android 13 shows the prompt only once a channel exists.
    await ensureChannel();
    return (await (canPrompt ? requestPermissionsAsync() : getPermissionsAsync())).granted;
  },
  showNotification(notification) {
    enqueueOperation(() => scheduleNotification(notification, { channelId: CHANNEL_ID }));
  },
  scheduleNotifications(notifications) {
    enqueueOperation(cancelAllScheduledNotificationsAsync);
    for (const { date, ...notification } of notifications) {
      enqueueOperation(() =>
        scheduleNotification(notification, { type: SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL_ID }),
      );
    }
  },
  clearNotifications() {
    enqueueOperation(cancelAllScheduledNotificationsAsync);
    enqueueOperation(dismissAllNotificationsAsync);
  },
  onOpen(handler) {
    function handleResponse(response: NotificationResponse | null) {
      const target = notificationTargetSchema.safeParse(response?.notification.request.content.data).data;
      if (target) {
        clearLastNotificationResponse();
        handler(target);
      }
    }
    handleResponse(getLastNotificationResponse());
    const subscription = addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
  startForegroundService({ title, body }) {
    if (Platform.OS === 'android') {
      // The task only has to stay pending: Android runs JavaScript timers while a headless task is active.
      enqueueOperation(() =>
        BackgroundService.start(() => new Promise(() => undefined), {
          taskName: 'queueTicket',
          taskTitle: title,
          taskDesc: body,
          taskIcon: { name: 'ic_launcher', type: 'mipmap' },
          linkingURI: createURL('/'),
          foregroundServiceType: ['dataSync'],
        }),
      );
    }
  },
  stopForegroundService() {
    if (Platform.OS === 'android') {
      enqueueOperation(() => BackgroundService.stop());
    }
  },
};
