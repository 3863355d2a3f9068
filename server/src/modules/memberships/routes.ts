import { membershipEndpoints } from '@tandian/contracts';
import type { ServerContext } from '../../infrastructure/context';
import { registerEndpoint } from '../../infrastructure/http/registerEndpoint';
import type { ServerModule } from '../../infrastructure/serverModule';
import { upsertProgram } from './queries';
import { getMembership, joinMembership, listMembershipCards, lookUpMember } from './service';

export function createMembershipsModule(context: ServerContext): ServerModule {
  return {
    registerRoutes(api) {
      registerEndpoint(api, membershipEndpoints.getMembership, ({ actor, params }) =>
        getMembership(context, actor?.id, params.merchantId),
      );
      registerEndpoint(api, membershipEndpoints.joinMembership, ({ actor, params }) =>
        joinMembership(context, actor.id, params.merchantId),
      );
      registerEndpoint(api, membershipEndpoints.listMembershipCards, ({ actor, query }) =>
        listMembershipCards(context, actor.id, query),
      );
      registerEndpoint(api, membershipEndpoints.updateMembershipLevels, ({ params, body }) =>
        upsertProgram(context.pool, params.merchantId, body.levels),
      );
      registerEndpoint(api, membershipEndpoints.lookUpMember, ({ params, body }) =>
        lookUpMember(context, params.merchantId, body.code),
      );
    },
  };
}
