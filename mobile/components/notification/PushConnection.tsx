import { router } from 'expo-router';
import { useEffect } from 'react';
import { useIsSignedIn } from '@/hooks/account/useAccount';
import { useMarkRead } from '@/hooks/notifications/useNotifications';
import { usePushMessages } from '@/hooks/notifications/usePushMessages';
import { usePushRegistration } from '@/hooks/notifications/usePushRegistration';
import { useBackgroundTicketAlerts } from '@/hooks/queues/useBackgroundTicketAlerts';
import { useDeviceServices } from '@/services/deviceServices';

/** Connects the account to push messages and to the system's notifications. It renders nothing. */
export function PushConnection() {
  const { notifications } = useDeviceServices();
  const isSignedIn = useIsSignedIn();
  const { mutate: markRead } = useMarkRead();
  usePushMessages();
  usePushRegistration();
  useBackgroundTicketAlerts();

  useEffect(
    () =>
      notifications.onOpen(({ link, notificationId }) => {
        if (notificationId) {
          markRead({ params: { notificationId } });
        }
        router.navigate(link);
      }),
    [notifications, markRead],
  );

  useEffect(() => {
    if (!isSignedIn) {
      notifications.clearNotifications();
    }
  }, [notifications, isSignedIn]);

  return null;
}
