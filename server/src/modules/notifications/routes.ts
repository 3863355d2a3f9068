import { notificationEndpoints } from '@tandian/contracts';
import type { ServerContext } from '../../infrastructure/context';
import { registerEndpoint } from '../../infrastructure/http/registerEndpoint';
import type { ServerModule } from '../../infrastructure/serverModule';
import {
  markAllRead,
  markRead,
  selectNotifications,
  selectNotificationSettings,
  selectUnreadCount,
  upsertNotificationSetting,
} from './queries';

export function createNotificationsModule(context: ServerContext): ServerModule {
  const { pool } = context;
  return {
    registerRoutes(api) {
      registerEndpoint(api, notificationEndpoints.listNotifications, ({ actor, query }) =>
        selectNotifications(pool, actor.id, query),
      );
      registerEndpoint(api, notificationEndpoints.getUnreadCount, ({ actor }) => selectUnreadCount(pool, actor.id));
      registerEndpoint(api, notificationEndpoints.markNotificationRead, ({ actor, params }) =>
        markRead(pool, actor.id, params.notificationId),
      );
      registerEndpoint(api, notificationEndpoints.markAllNotificationsRead, ({ actor }) => markAllRead(pool, actor.id));
      registerEndpoint(api, notificationEndpoints.getNotificationSettings, ({ actor }) =>
        selectNotificationSettings(pool, actor.id),
      );
      registerEndpoint(api, notificationEndpoints.updateNotificationSettings, ({ actor, body }) =>
        upsertNotificationSetting(pool, actor.id, body.group, body.isMuted),
      );
    },
  };
}
