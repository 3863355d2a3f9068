import { formatTime, NOTIFICATION_GROUPS, toLocalDate, type UserNotification } from '@tandian/contracts';
import { useTranslation } from 'react-i18next';
import type { NotificationText } from '@/services/notifications/notificationService';
import { useFormatters } from '../app/useFormatters';

/** Returns a function that builds a notification's text in the user's language. */
export function useNotificationText(): (notification: UserNotification) => NotificationText {
  const { t } = useTranslation();
  const { formatDate, formatExactPrice, getMerchantName } = useFormatters();

  return ({ kind, params }) => {
    const { merchantName = '', merchantNameEn = null, reason = '', amount, currency, time, timeZone } = params;
    const rejectionReasons: Record<string, string> = t('reviews.rejectionReasons', { returnObjects: true });
    const replace = {
      ...params,
      merchantName: getMerchantName({ name: merchantName, nameEn: merchantNameEn }),
      reason: NOTIFICATION_GROUPS[kind] === 'content' ? (rejectionReasons[reason] ?? reason) : reason,
      amount: amount !== undefined && currency ? formatExactPrice(amount, currency) : '',
      // An absolute date, because "Tomorrow" becomes wrong while a notification stays on the lock screen.
      time: time && timeZone ? `${formatDate(toLocalDate(time, timeZone))} ${formatTime(time, timeZone)}` : '',
    };
    return {
      title: t(`notifications.titles.${kind}`, { replace }),
      body: t(`notifications.bodies.${kind}`, { replace }),
    };
  };
}
