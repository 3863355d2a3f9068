import type { ServerContext } from './infrastructure/context';
import type { ServerModule } from './infrastructure/serverModule';
import { createAccountsModule } from './modules/accounts/routes';
import { createCitiesModule } from './modules/cities/routes';
import { dealOrderHandler } from './modules/deals/orderHandler';
import { createDealsModule } from './modules/deals/routes';
import { createMediaModule } from './modules/media/routes';
import { createMerchantPageModule } from './modules/merchantPage/routes';
import { createMerchantsModule } from './modules/merchants/routes';
import { createModerationModule } from './modules/moderation/routes';
import type { OrderContext } from './modules/orders/orderTypeHandler';
import { createOrdersModule } from './modules/orders/routes';
import { createReviewsModule } from './modules/reviews/routes';
import { createSearchModule } from './modules/search/routes';
import { createSystemModule } from './modules/system/routes';
import { createVouchersModule } from './modules/vouchers/routes';

export function createOrderContext(context: ServerContext): OrderContext {
  return { ...context, orderTypeHandlers: { deal: dealOrderHandler } };
}

export function createModules(context: OrderContext): ServerModule[] {
  return [
    createAccountsModule(context),
    createCitiesModule(context),
    createDealsModule(context),
    createMediaModule(context),
    createMerchantPageModule(context),
    createMerchantsModule(context),
    createModerationModule(context),
    createOrdersModule(context),
    createReviewsModule(context),
    createSearchModule(context),
    createSystemModule(context),
    createVouchersModule(context),
  ];
}
