import type { Server } from 'node:http';
import { addMinutes, MINUTES_PER_DAY } from '@tandian/contracts';
import type { PushRecipient } from '../../gateways/push/pushGateway';
import type { ServerContext } from '../../infrastructure/context';
import { authenticateUser } from '../accounts/sessionService';
import { subscribeToPushEvents } from './pushEvents';
import { markDelivered, selectNotificationSettings, selectUndeliveredNotifications } from './queries';
import { buildPushMessage } from './service';

const REPLAY_WINDOW_MINUTES = 3 * MINUTES_PER_DAY;

async function replayNotifications({ pool, clock, gateways }: ServerContext, recipient: PushRecipient): Promise<void> {
  const notifications = await selectUndeliveredNotifications(
    pool,
    recipient,
    addMinutes(clock.now(), -REPLAY_WINDOW_MINUTES),
  );
  const { mutedGroups } = await selectNotificationSettings(pool, recipient.userId);
  for (const notification of notifications) {
    gateways.push.sendToSession(recipient.sessionId, buildPushMessage(notification, mutedGroups));
  }
}

/** Forwards the push events of every instance to the phones that are connected to this one. */
export async function startPushDelivery(
  context: ServerContext,
  httpServer: Server,
): Promise<{ stop(): Promise<void> }> {
  const { push } = context.gateways;

  function logFailure(error: unknown) {
    context.logger.warn({ err: error }, 'push delivery failed');
  }

  const subscription = await subscribeToPushEvents(context, {
    onEvent: (event) =>
      'endedSessionId' in event
        ? push.disconnectSession(event.endedSessionId)
        : push.sendToUser(event.userId, event.message),
    // Each phone then reconnects, which checks its session and replays what it missed.
    onReconnect: () => push.disconnectAll(),
  });
  push.start(httpServer, {
    async authenticateToken(accessToken) {
      const { id, sessionId } = await authenticateUser(context, accessToken);
      return { userId: id, sessionId };
    },
    onConnect: (recipient) => void replayNotifications(context, recipient).catch(logFailure),
    onAcknowledge: (recipient, notificationId) =>
      void markDelivered(context.pool, recipient, notificationId).catch(logFailure),
  });

  return {
    async stop() {
      await Promise.all([subscription.stop(), push.stop()]);
    },
  };
}
