import { productEndpoints } from '@tandian/contracts';
import type { ServerContext } from '../../infrastructure/context';
import { registerEndpoint } from '../../infrastructure/http/registerEndpoint';
import type { ServerModule } from '../../infrastructure/serverModule';
import { selectProductReviews } from './listQueries';
import { createProduct, createProductReview, getProductPage, searchProducts } from './productService';
import { toReviewPage } from './toReview';

export function createProductsModule(context: ServerContext): ServerModule {
  return {
    registerRoutes(api) {
      registerEndpoint(api, productEndpoints.searchProducts, async ({ query }) => ({
        items: await searchProducts(context.pool, query),
      }));
      registerEndpoint(api, productEndpoints.createProduct, ({ actor, body }) => createProduct(context, actor, body));
      registerEndpoint(api, productEndpoints.getProductPage, ({ actor, params }) =>
        getProductPage(context, actor, params.productId),
      );
      registerEndpoint(api, productEndpoints.listProductReviews, async ({ actor, query }) =>
        toReviewPage(context, await selectProductReviews(context.pool, actor?.id ?? null, query)),
      );
      registerEndpoint(api, productEndpoints.createProductReview, ({ actor, params, body }) =>
        createProductReview(context, actor, params.productId, body),
      );
    },
  };
}
