import { merchantProfileEndpoints as endpoints } from '@tandian/contracts';
import type { ServerContext } from '../../infrastructure/context';
import { registerEndpoint } from '../../infrastructure/http/registerEndpoint';
import type { ServerModule } from '../../infrastructure/serverModule';
import { createMerchantAsAdmin, updateMerchantProfile } from './profileService';
import { getMerchant } from './service';

export function createMerchantProfilesModule(context: ServerContext): ServerModule {
  return {
    registerRoutes(api) {
      registerEndpoint(api, endpoints.createMerchant, ({ actor, body }) =>
        createMerchantAsAdmin(context, actor.id, body),
      );
      for (const endpoint of [endpoints.getMerchantProfile, endpoints.getAdminMerchant]) {
        registerEndpoint(api, endpoint, ({ params }) => getMerchant(context.pool, params.merchantId));
      }
      for (const endpoint of [endpoints.updateMerchantProfile, endpoints.updateAdminMerchant]) {
        registerEndpoint(api, endpoint, ({ actor, params, body }) =>
          updateMerchantProfile(context, actor, params.merchantId, body),
        );
      }
    },
  };
}
