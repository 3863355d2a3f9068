import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useUnreadCount } from '@/hooks/notifications/useNotifications';

const MAX_BADGE_COUNT = 99;

export function NotificationBell() {
  const { t } = useTranslation();
  const unreadCount = useUnreadCount();
  return (
    <View>
      <IconButton
        icon={Bell}
        label={unreadCount > 0 ? t('notifications.bellLabel', { unreadCount }) : t('notifications.title')}
        onPress={() => router.push('/notifications')}
      />
      {unreadCount > 0 && (
        <View
          aria-hidden
          className="pointer-events-none absolute -right-1 -top-1 h-5 min-w-5 items-center justify-center rounded-full bg-danger px-1"
        >
          <Text variant="micro" weight="bold" tone="background" allowFontScaling={false}>
            {unreadCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : unreadCount}
          </Text>
        </View>
      )}
    </View>
  );
}
