import { claimEndpoints, newMerchantSchema } from '@tandian/contracts';
import type { ServerContext } from '../../infrastructure/context';
import { registerEndpoint } from '../../infrastructure/http/registerEndpoint';
import type { ServerModule } from '../../infrastructure/serverModule';
import { selectPendingClaims, selectUserClaims } from './claimQueries';
import { approveClaim, createClaim, rejectClaim, toClaimPage } from './claimService';

export function createClaimsModule(context: ServerContext): ServerModule {
  return {
    registerRoutes(api) {
      registerEndpoint(api, claimEndpoints.claimMerchant, ({ actor, params, body }) =>
        createClaim(context, actor.id, { merchantId: params.merchantId, newMerchant: null }, body),
      );
      registerEndpoint(api, claimEndpoints.claimNewMerchant, ({ actor, body }) =>
        createClaim(context, actor.id, { merchantId: null, newMerchant: newMerchantSchema.parse(body) }, body),
      );
      registerEndpoint(api, claimEndpoints.listOwnClaims, async ({ actor, query }) =>
        toClaimPage(context, await selectUserClaims(context.pool, actor.id, query)),
      );
      registerEndpoint(api, claimEndpoints.listPendingClaims, async ({ query }) =>
        toClaimPage(context, await selectPendingClaims(context.pool, query)),
      );
      registerEndpoint(api, claimEndpoints.approveClaim, ({ actor, params }) =>
        approveClaim(context, actor.id, params.claimId),
      );
      registerEndpoint(api, claimEndpoints.rejectClaim, ({ actor, params, body }) =>
        rejectClaim(context, actor.id, params.claimId, body.reason),
      );
    },
  };
}
