import { queueEndpoints } from '@tandian/contracts';
import type { ServerContext } from '../../infrastructure/context';
import { registerEndpoint } from '../../infrastructure/http/registerEndpoint';
import type { ServerModule } from '../../infrastructure/serverModule';
import { selectLiveTickets, selectRecentTickets } from './queries';
import {
  applyTicketAction,
  callNextTicket,
  expireQueueTickets,
  getQueue,
  issueTicket,
  joinQueue,
  leaveQueue,
  setQueueOpen,
} from './service';

export function createQueuesModule(context: ServerContext): ServerModule {
  const { pool, clock } = context;
  return {
    registerRoutes(api) {
      registerEndpoint(api, queueEndpoints.getQueue, ({ params }) => getQueue(context, params.merchantId));
      registerEndpoint(api, queueEndpoints.joinQueue, ({ actor, params, body }) =>
        joinQueue(context, actor.id, params.merchantId, body.partySize),
      );
      registerEndpoint(api, queueEndpoints.listOwnTickets, async ({ actor }) => ({
        items: await selectRecentTickets(pool, actor.id, clock.now()),
      }));
      registerEndpoint(api, queueEndpoints.leaveQueue, ({ actor, params }) =>
        leaveQueue(context, actor.id, params.ticketId),
      );
      registerEndpoint(api, queueEndpoints.setQueueOpen, ({ params, body }) =>
        setQueueOpen(context, params.merchantId, body.isOpen),
      );
      registerEndpoint(api, queueEndpoints.listLiveTickets, async ({ params }) => ({
        items: await selectLiveTickets(pool, 'merchant', params.merchantId, clock.now()),
      }));
      registerEndpoint(api, queueEndpoints.addWalkIn, ({ params, body }) =>
        issueTicket(context, { merchantId: params.merchantId, userId: null, partySize: body.partySize }),
      );
      registerEndpoint(api, queueEndpoints.callNextTicket, ({ params, body }) =>
        callNextTicket(context, params.merchantId, body.tableType),
      );
      registerEndpoint(api, queueEndpoints.applyTicketAction, ({ params, body }) =>
        applyTicketAction(context, params.merchantId, params.ticketId, body.action),
      );
    },
    minuteTasks: { expireQueueTickets: () => expireQueueTickets(context) },
  };
}
