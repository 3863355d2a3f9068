import { NOTIFICATION_GROUPS, type UserNotification } from '@tandian/contracts';
import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { PagedList } from '@/components/ui/PagedList';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useMarkAllRead, useMarkRead, useNotifications, useUnreadCount } from '@/hooks/notifications/useNotifications';
import { useNotificationText } from '@/hooks/notifications/useNotificationText';
import { GROUP_ICONS } from './groupIcons';

function FeedItem({ notification }: { notification: UserNotification }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const buildText = useNotificationText();
  const markRead = useMarkRead();
  const { id, kind, link, isRead, createdAt } = notification;
  const { title, body } = buildText(notification);

  function openNotification() {
    if (!isRead) {
      markRead.mutate({ params: { notificationId: id } });
    }
    router.push(link);
  }

  return (
    <Pressable
      role="button"
      onPress={openNotification}
      className="flex-row gap-3 border-b border-border pb-3 active:opacity-60"
    >
      <View className="h-11 w-11 items-center justify-center rounded-full bg-surface-muted">
        <Icon icon={GROUP_ICONS[NOTIFICATION_GROUPS[kind]]} />
      </View>
      <View className="flex-1 gap-0.5">
        <Text weight={isRead ? 'medium' : 'bold'}>{title}</Text>
        <Text tone={isRead ? 'foreground-muted' : 'foreground'}>{body}</Text>
        <Text variant="caption">{formatDateTime(createdAt)}</Text>
      </View>
      {!isRead && (
        <View role="img" aria-label={t('notifications.unread')} className="mt-2 h-2 w-2 rounded-full bg-danger" />
      )}
    </Pressable>
  );
}

export function NotificationsScreen() {
  const { t } = useTranslation();
  const query = useNotifications();
  const unreadCount = useUnreadCount();
  const markAllRead = useMarkAllRead();
  return (
    <ScreenFrame
      title={t('notifications.title')}
      headerRight={
        <IconButton
          icon={Settings}
          label={t('notifications.settings')}
          onPress={() => router.push('/settings/notifications')}
        />
      }
    >
      <PagedList
        query={query}
        header={
          unreadCount > 0 && (
            <Section
              title={t('notifications.unreadCount', { unreadCount })}
              action={{ label: t('notifications.markAllRead'), onPress: () => markAllRead.mutate({}) }}
            />
          )
        }
        renderItem={(notification) => <FeedItem notification={notification} />}
        empty={{ icon: Bell, title: t('notifications.emptyTitle'), message: t('notifications.emptyMessage') }}
      />
    </ScreenFrame>
  );
}
