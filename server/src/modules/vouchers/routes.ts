import { voucherEndpoints } from '@tandian/contracts';
import { registerEndpoint } from '../../infrastructure/http/registerEndpoint';
import type { ServerModule } from '../../infrastructure/serverModule';
import type { OrderContext } from '../orders/orderTypeHandler';
import { selectUserVouchers } from './queries';
import { expireVouchers, refundVoucher } from './refundService';
import { getOwnVoucher, redeemVoucher } from './service';

export function createVouchersModule(context: OrderContext): ServerModule {
  return {
    registerRoutes(api) {
      registerEndpoint(api, voucherEndpoints.listVouchers, ({ actor, query }) =>
        selectUserVouchers(context.pool, actor.id, query, context.clock.now()),
      );
      registerEndpoint(api, voucherEndpoints.getVoucher, ({ actor, params }) =>
        getOwnVoucher(context, actor.id, params.voucherId),
      );
      registerEndpoint(api, voucherEndpoints.refundVoucher, ({ actor, params }) =>
        refundVoucher(context, actor.id, params.voucherId),
      );
      registerEndpoint(api, voucherEndpoints.redeemVoucher, ({ actor, params, body }) =>
        redeemVoucher(context, actor.id, params.merchantId, body.code),
      );
    },
    minuteTasks: { expireVouchers: () => expireVouchers(context) },
  };
}
