import type { ServerContext } from './infrastructure/context';
import type { ServerModule } from './infrastructure/serverModule';
import { createAccountDeletionModule } from './modules/accountDeletion/routes';
import { createBlocksModule } from './modules/accounts/blockRoutes';
import { createAccountsModule } from './modules/accounts/routes';
import { createAdministrationModule } from './modules/administration/routes';
import { createBookingsModule } from './modules/bookings/routes';
import { createCampaignsModule } from './modules/campaigns/routes';
import { createCitiesModule } from './modules/cities/routes';
import { dealOrderHandler } from './modules/deals/orderHandler';
import { createDealsModule } from './modules/deals/routes';
import { filmOrderHandler } from './modules/films/orderHandler';
import { createFilmsModule } from './modules/films/routes';
import { createGuidesModule } from './modules/guides/routes';
import { hotelOrderHandler } from './modules/hotels/orderHandler';
import { createHotelsModule } from './modules/hotels/routes';
import { createMediaModule } from './modules/media/routes';
import { createMembershipsModule } from './modules/memberships/routes';
import { createMerchantClosureModule } from './modules/merchantClosure/routes';
import { createMerchantPageModule } from './modules/merchantPage/routes';
import { createClaimsModule } from './modules/merchants/claimRoutes';
import { createMerchantProfilesModule } from './modules/merchants/profileRoutes';
import { createMerchantsModule } from './modules/merchants/routes';
import { createSavesModule } from './modules/merchants/saveRoutes';
import { createStaffModule } from './modules/merchants/staffRoutes';
import { createModerationModule } from './modules/moderation/routes';
import { createNotificationsModule } from './modules/notifications/routes';
import { createAdminOrdersModule } from './modules/orders/adminRoutes';
import type { OrderContext } from './modules/orders/orderTypeHandler';
import { createOrdersModule } from './modules/orders/routes';
import { createPromotionsModule } from './modules/promotions/routes';
import { createQueuesModule } from './modules/queues/routes';
import { createRankingsModule } from './modules/rankings/routes';
import { createRecommendationsModule } from './modules/recommendations/routes';
import { createRedPacketsModule } from './modules/redPackets/routes';
import { createProductsModule } from './modules/reviews/productRoutes';
import { createReviewsModule } from './modules/reviews/routes';
import { scanPayOrderHandler } from './modules/scanPay/orderHandler';
import { createScanPayModule } from './modules/scanPay/routes';
import { createSearchModule } from './modules/search/routes';
import { createStatementsModule } from './modules/statements/routes';
import { createSystemModule } from './modules/system/routes';
import { takeoutOrderHandler } from './modules/takeout/orderHandler';
import { createTakeoutModule } from './modules/takeout/routes';
import { createTilesModule } from './modules/tiles/routes';
import { createVehiclesModule } from './modules/vehicles/routes';
import { createVideosModule } from './modules/videos/routes';
import { createVoucherRemindersModule } from './modules/vouchers/reminderRoutes';
import { createVouchersModule } from './modules/vouchers/routes';
import { createWatchModule } from './modules/watch/routes';

export function createOrderContext(context: ServerContext): OrderContext {
  return {
    ...context,
    orderTypeHandlers: {
      deal: dealOrderHandler,
      film: filmOrderHandler,
      hotel: hotelOrderHandler,
      scan_pay: scanPayOrderHandler,
      takeout: takeoutOrderHandler,
    },
  };
}

export function createModules(context: OrderContext): ServerModule[] {
  return [
    createAccountDeletionModule(context),
    createBlocksModule(context),
    createAccountsModule(context),
    createAdministrationModule(context),
    createBookingsModule(context),
    createCampaignsModule(context),
    createCitiesModule(context),
    createDealsModule(context),
    createFilmsModule(context),
    createGuidesModule(context),
    createHotelsModule(context),
    createMediaModule(context),
    createMembershipsModule(context),
    createMerchantClosureModule(context),
    createMerchantPageModule(context),
    createClaimsModule(context),
    createMerchantProfilesModule(context),
    createMerchantsModule(context),
    createSavesModule(context),
    createStaffModule(context),
    createModerationModule(context),
    createNotificationsModule(context),
    createAdminOrdersModule(context),
    createOrdersModule(context),
    createPromotionsModule(context),
    createQueuesModule(context),
    createRankingsModule(context),
    createRecommendationsModule(context),
    createRedPacketsModule(context),
    createProductsModule(context),
    createReviewsModule(context),
    createScanPayModule(context),
    createSearchModule(context),
    createStatementsModule(context),
    createSystemModule(context),
    createTakeoutModule(context),
    createTilesModule(context),
    createVehiclesModule(context),
    createVideosModule(context),
    createVoucherRemindersModule(context),
    createVouchersModule(context),
    createWatchModule(context),
  ];
}
