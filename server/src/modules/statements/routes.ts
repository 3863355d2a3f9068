import { statementEndpoints } from '@tandian/contracts';
import type { ServerContext } from '../../infrastructure/context';
import { registerEndpoint } from '../../infrastructure/http/registerEndpoint';
import type { ServerModule } from '../../infrastructure/serverModule';
import { exportStatement, getMerchantActivity, getStatement } from './service';

export function createStatementsModule(context: ServerContext): ServerModule {
  return {
    registerRoutes(api) {
      registerEndpoint(api, statementEndpoints.getMerchantActivity, ({ actor, params }) =>
        getMerchantActivity(context, actor.id, params.merchantId),
      );
      registerEndpoint(api, statementEndpoints.getStatement, ({ params, query }) =>
        getStatement(context, params.merchantId, query.endDate),
      );
      registerEndpoint(api, statementEndpoints.exportStatement, ({ params, query }) =>
        exportStatement(context, params.merchantId, query.endDate),
      );
    },
  };
}
