import { type NotificationGroup, notificationGroupSchema } from '@tandian/contracts';
import { useTranslation } from 'react-i18next';
import { PermissionNotice } from '@/components/notification/PermissionNotice';
import { RowGroup } from '@/components/ui/RowGroup';
import { PendingScreen, Screen } from '@/components/ui/Screen';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { useNotificationSettings, useUpdateNotificationSettings } from '@/hooks/notifications/useNotifications';
import { GROUP_ICONS } from './groupIcons';

export function NotificationSettingsScreen() {
  const { t } = useTranslation();
  const query = useNotificationSettings();
  const updateSettings = useUpdateNotificationSettings();
  if (!query.data) {
    return <PendingScreen title={t('notifications.settings')} query={query} />;
  }
  const { mutedGroups } = query.data;
  // The switch shows the requested value until the refetch after the request ends.
  const pendingChange =
    updateSettings.isPending || (updateSettings.isSuccess && query.isFetching) ? updateSettings.variables.body : null;

  function isGroupMuted(group: NotificationGroup): boolean {
    return pendingChange?.group === group ? pendingChange.isMuted : mutedGroups.includes(group);
  }

  return (
    <Screen title={t('notifications.settings')} query={query}>
      <PermissionNotice />
      <RowGroup>
        {notificationGroupSchema.options.map((group) => (
          <SwitchRow
            key={group}
            icon={GROUP_ICONS[group]}
            title={t(`notifications.groups.${group}`)}
            subtitle={t(`notifications.groupHints.${group}`)}
            value={!isGroupMuted(group)}
            onChange={(isEnabled) => updateSettings.mutate({ body: { group, isMuted: !isEnabled } })}
          />
        ))}
      </RowGroup>
      <Text variant="caption">{t('notifications.settingsHint')}</Text>
    </Screen>
  );
}
