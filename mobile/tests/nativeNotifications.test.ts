import { waitFor } from '@testing-library/react-native';
import {
  cancelAllScheduledNotificationsAsync,
  getLastNotificationResponse,
  scheduleNotificationAsync,
} from 'expo-notifications';
import { Platform } from 'react-native';
import BackgroundService from 'react-native-background-actions';
import { nativeNotifications } from '@/services/notifications/nativeNotifications';

jest.mock('expo-linking', () => ({ createURL: (path) => `tandian://${path}` }));
jest.mock('react-native-background-actions', () => ({ start: jest.fn(), stop: jest.fn() }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const NOTIFICATION = { title: 'Almost your turn', body: 'S006', link: '/bookings' };

function waitUntilScheduled() {
  return waitFor(() => expect(scheduleNotificationAsync).toHaveBeenCalledTimes(1));
}

beforeEach(() => jest.clearAllMocks());

it('cancels the scheduled notifications before scheduling their replacement', async () => {
  const date = new Date('2027-03-01T05:00:00Z');

  nativeNotifications.scheduleNotifications([{ ...NOTIFICATION, date }]);
  await waitUntilScheduled();

  expect(scheduleNotificationAsync.mock.calls[0][0].trigger).toMatchObject({ type: 'date', date });
  expect(cancelAllScheduledNotificationsAsync.mock.invocationCallOrder[0]).toBeLessThan(
    scheduleNotificationAsync.mock.invocationCallOrder[0],
  );
});

it('reports the link of the notification that launched the app', async () => {
  const handleOpen = jest.fn();
  nativeNotifications.showNotification(NOTIFICATION);
  await waitUntilScheduled();
  getLastNotificationResponse.mockReturnValueOnce({
    notification: { request: scheduleNotificationAsync.mock.calls[0][0] },
  });

  nativeNotifications.onOpen(handleOpen);

  expect(handleOpen).toHaveBeenCalledWith({ link: '/bookings' });
});

it('starts a dataSync foreground service on Android only', async () => {
  nativeNotifications.startForegroundService(NOTIFICATION);
  nativeNotifications.showNotification(NOTIFICATION);
  await waitUntilScheduled();

  const serviceTypes = BackgroundService.start.mock.calls.flatMap(([, options]) => options.foregroundServiceType);
  expect(serviceTypes).toEqual(Platform.OS === 'android' ? ['dataSync'] : []);
});

it('continues after the system refuses a call', async () => {
  const warnSpy = jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  cancelAllScheduledNotificationsAsync.mockRejectedValueOnce(new Error('refused'));

  nativeNotifications.scheduleNotifications([]);
  nativeNotifications.showNotification(NOTIFICATION);

  await waitUntilScheduled();
  expect(warnSpy).toHaveBeenCalledTimes(1);
});
