import type { PushMessage, UserNotification } from '@tandian/contracts';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeviceServices } from '@/services/deviceServices';
import { showToast } from '@/stores/toastStore';
import { useTicketCacheWriter } from '../queues/useQueues';
import { useNotificationPermission } from './useNotifications';
import { useNotificationText } from './useNotificationText';

/** Updates the queries for each push message, and displays each notification that is not muted. */
export function usePushMessages(): void {
  const { t } = useTranslation();
  const { push, notifications } = useDeviceServices();
  const queryClient = useQueryClient();
  const buildText = useNotificationText();
  const cacheTicket = useTicketCacheWriter();
  const isDenied = useNotificationPermission().data === false;

  function displayNotification(notification: UserNotification) {
    const text = notification.params.isPrivate
      ? { title: t('notifications.privateTitle'), body: t('notifications.privateBody') }
      : buildText(notification);
    if (isDenied) {
      showToast(`${text.title}\n${text.body}`);
    } else {
      notifications.showNotification({ ...text, link: notification.link, notificationId: notification.id });
    }
  }

  const handleMessage = useEffectEvent((message: PushMessage) => {
    if (message.type === 'ticket') {
      cacheTicket(message.ticket);
      return;
    }
    void queryClient.invalidateQueries();
    if (message.type === 'notification' && !message.isMuted) {
      displayNotification(message.notification);
    }
  });

  useEffect(() => push.onMessage((message) => handleMessage(message)), [push]);
}
