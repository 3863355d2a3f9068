import { productEndpoints, type ProductQuery, type ProductReviewQuery } from '@tandian/contracts';
import { useEndpointMutation, useEndpointPages, useEndpointQuery } from '../api/useEndpoint';

export function useProducts(query: Partial<ProductQuery>) {
  return useEndpointQuery(productEndpoints.searchProducts, { query });
}

export function useProductPage(productId: string) {
  return useEndpointQuery(productEndpoints.getProductPage, { params: { productId } });
}

export function useProductReviews(query: Pick<ProductReviewQuery, 'productId' | 'category'>) {
  return useEndpointPages(productEndpoints.listProductReviews, { query });
}

export function useCreateProduct() {
  return useEndpointMutation(productEndpoints.createProduct);
}

export function useCreateProductReview() {
  return useEndpointMutation(productEndpoints.createProductReview);
}
