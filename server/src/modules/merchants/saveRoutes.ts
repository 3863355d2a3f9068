import { saveEndpoints } from '@tandian/contracts';
import type { ServerContext } from '../../infrastructure/context';
import { registerEndpoint } from '../../infrastructure/http/registerEndpoint';
import type { ServerModule } from '../../infrastructure/serverModule';
import { deleteSave, insertSave, selectSavedMerchants } from './saveQueries';
import { getActiveMerchant } from './service';

export function createSavesModule(context: ServerContext): ServerModule {
  const { pool, clock } = context;
  return {
    registerRoutes(api) {
      registerEndpoint(api, saveEndpoints.listSavedMerchants, ({ actor, query }) =>
        selectSavedMerchants(pool, actor.id, query, clock.now()),
      );
      registerEndpoint(api, saveEndpoints.saveMerchant, async ({ actor, params }) => {
        await getActiveMerchant(pool, params.merchantId);
        await insertSave(pool, actor.id, params.merchantId, clock.now());
      });
      registerEndpoint(api, saveEndpoints.unsaveMerchant, ({ actor, params }) =>
        deleteSave(pool, actor.id, params.merchantId),
      );
    },
  };
}
