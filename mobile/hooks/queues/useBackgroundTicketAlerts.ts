import { isTicketLive } from '@tandian/contracts';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { getServerTime } from '@/http/serverClock';
import { useDeviceServices } from '@/services/deviceServices';
import { useNotificationPermission, useNotificationSettings } from '../notifications/useNotifications';
import { useOwnTickets } from './useQueues';

/** While a ticket is live, runs the foreground service and keeps a local reminder scheduled from its estimate. */
export function useBackgroundTicketAlerts(): void {
  const { t } = useTranslation();
  const { notifications } = useDeviceServices();
  const tickets = useOwnTickets().data?.items;
  const isMuted = useNotificationSettings().data?.mutedGroups.includes('queue') ?? false;
  const isGranted = useNotificationPermission().data ?? false;
  const canAlert = isGranted && !isMuted;
  const needsService = canAlert && tickets !== undefined && tickets.some(isTicketLive);

  useEffect(() => {
    if (!needsService) {
      return;
    }
    notifications.startForegroundService({ title: t('queue.serviceTitle'), body: t('queue.serviceBody') });
    return () => notifications.stopForegroundService();
  }, [notifications, needsService, t]);

  useEffect(() => {
    // Until the tickets load, the reminders of the previous launch stay scheduled.
    if (!tickets) {
      return;
    }
    const reminders = tickets.flatMap(({ status, estimatedNearAt, number, merchantId }) => {
      const delayMs = estimatedNearAt ? Date.parse(estimatedNearAt) - getServerTime().getTime() : 0;
      if (!canAlert || status !== 'waiting' || delayMs <= 0) {
        return [];
      }
      return {
        title: t('queue.reminderTitle'),
        body: t('queue.reminderBody', { number }),
        link: `/merchants/${merchantId}/queue`,
        date: new Date(Date.now() + delayMs),
      };
    });
    notifications.scheduleNotifications(reminders);
  }, [notifications, tickets, canAlert, t]);
}
