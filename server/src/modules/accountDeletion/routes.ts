import { accountDataEndpoints } from '@tandian/contracts';
import type { ServerContext } from '../../infrastructure/context';
import { registerEndpoint } from '../../infrastructure/http/registerEndpoint';
import type { ServerModule } from '../../infrastructure/serverModule';
import { selectDeletionBlockers } from './queries';
import { deleteAccount, exportAccountData } from './service';

export function createAccountDeletionModule(context: ServerContext): ServerModule {
  return {
    registerRoutes(api) {
      registerEndpoint(api, accountDataEndpoints.exportAccountData, ({ actor }) =>
        exportAccountData(context, actor.id),
      );
      registerEndpoint(api, accountDataEndpoints.listDeletionBlockers, async ({ actor }) => ({
        items: await selectDeletionBlockers(context.pool, actor.id, context.clock.now()),
      }));
      registerEndpoint(api, accountDataEndpoints.deleteAccount, ({ actor }) => deleteAccount(context, actor));
    },
  };
}
