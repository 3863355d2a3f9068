import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Notice } from '@/components/ui/Notice';
import { useNotificationPermission, useRequestNotificationPermission } from '@/hooks/notifications/useNotifications';

/** Appears while the system does not allow notifications. */
export function PermissionNotice() {
  const { t } = useTranslation();
  const isGranted = useNotificationPermission().data ?? true;
  const requestPermission = useRequestNotificationPermission();
  if (isGranted) {
    return null;
  }
  const action =
    requestPermission.data === false
      ? { label: t('common.openSettings'), onPress: () => void Linking.openSettings() }
      : { label: t('notifications.turnOn'), onPress: () => requestPermission.mutate() };
  return <Notice icon={BellOff} tone="warning" message={t('notifications.permissionOff')} action={action} />;
}
