import { administrationEndpoints } from '@tandian/contracts';
import type { ServerContext } from '../../infrastructure/context';
import { registerEndpoint } from '../../infrastructure/http/registerEndpoint';
import type { ServerModule } from '../../infrastructure/serverModule';
import { selectAuditRecords } from '../audit/queries';
import { selectQueueCounts } from './queries';
import { searchUsers, suspendUser } from './service';

export function createAdministrationModule(context: ServerContext): ServerModule {
  return {
    registerRoutes(api) {
      registerEndpoint(api, administrationEndpoints.getQueueCounts, () => selectQueueCounts(context.pool));
      registerEndpoint(api, administrationEndpoints.searchUsers, async ({ query }) => ({
        items: await searchUsers(context, query.query),
      }));
      registerEndpoint(api, administrationEndpoints.suspendUser, ({ actor, params, body }) =>
        suspendUser(context, actor.id, params.userId, body.reason),
      );
      registerEndpoint(api, administrationEndpoints.listAuditRecords, ({ query }) =>
        selectAuditRecords(context.pool, query),
      );
    },
  };
}
