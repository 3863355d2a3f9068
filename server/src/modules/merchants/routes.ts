import { merchantEndpoints } from '@tandian/contracts';
import type { ServerContext } from '../../infrastructure/context';
import { registerEndpoint } from '../../infrastructure/http/registerEndpoint';
import type { ServerModule } from '../../infrastructure/serverModule';
import { getMerchantPhone, setMerchantService } from './service';
import { selectManagedMerchants } from './staffQueries';

export function createMerchantsModule(context: ServerContext): ServerModule {
  return {
    registerRoutes(api) {
      registerEndpoint(api, merchantEndpoints.getMerchantPhone, ({ actor, params }) =>
        getMerchantPhone(context, actor.id, params.merchantId),
      );
      registerEndpoint(api, merchantEndpoints.listManagedMerchants, async ({ actor }) => ({
        items: await selectManagedMerchants(context.pool, actor.id),
      }));
      registerEndpoint(api, merchantEndpoints.setMerchantService, ({ params, body }) =>
        setMerchantService(context, params.merchantId, body.service, body.isEnabled),
      );
    },
  };
}
