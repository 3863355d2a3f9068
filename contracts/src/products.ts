import { z } from 'zod';
import { createListSchema, createPageSchema, createTextSchema, idSchema, pageQuerySchema } from './common';
import type { Endpoint } from './endpoint';
import { type Review, reviewInputSchema, reviewOverviewSchema, reviewSchema } from './reviews';

export const productCategorySchema = z.enum(['skincare', 'makeup', 'fragrance', 'hair_and_body']);
export type ProductCategory = z.infer<typeof productCategorySchema>;

export const productInputSchema = z.object({
  brand: createTextSchema(1, 40),
  name: createTextSchema(1, 60),
  category: productCategorySchema,
});
export type ProductInput = z.output<typeof productInputSchema>;

const productSchema = productInputSchema.extend({
  id: idSchema,
  rating: z.number().nullable(),
  reviewCount: z.int(),
  /** The first photo among the published reviews. */
  coverMediaId: idSchema.nullable(),
});
export type Product = z.infer<typeof productSchema>;

const productPageSchema = productSchema.extend(
  reviewOverviewSchema.pick({ ownReview: true, nextReviewAt: true }).shape,
);
export type ProductPage = z.infer<typeof productPageSchema>;

const productQuerySchema = z.object({
  query: createTextSchema(0, 100).default(''),
  category: productCategorySchema.optional(),
});
export type ProductQuery = z.output<typeof productQuerySchema>;

const productReviewQuerySchema = pageQuerySchema.extend({
  productId: idSchema.optional(),
  category: productCategorySchema.optional(),
});
export type ProductReviewQuery = z.output<typeof productReviewQuerySchema>;

export function getProductName({ brand, name }: Pick<Product, 'brand' | 'name'>): string {
  return `${brand} ${name}`;
}

/** The names and app route of the merchant or product that a review or a video is about. */
export function getContentSubject({ merchant, product }: Pick<Review, 'merchant'> & Partial<Pick<Review, 'product'>>): {
  name: string;
  nameEn: string | null;
  link: string;
} {
  if (merchant) {
    return { name: merchant.name, nameEn: merchant.nameEn, link: `/merchants/${merchant.id}` };
  }
  if (product) {
    return { name: getProductName(product), nameEn: null, link: `/products/${product.id}` };
  }
  throw new Error('Expected merchant or product, received neither');
}

export const productEndpoints = {
  searchProducts: {
    method: 'get',
    path: '/products',
    access: 'public',
    query: productQuerySchema,
    response: createListSchema(productSchema),
  },
  createProduct: {
    method: 'post',
    path: '/products',
    access: 'user',
    body: productInputSchema,
    response: productSchema,
  },
  getProductPage: { method: 'get', path: '/products/:productId', access: 'public', response: productPageSchema },
  listProductReviews: {
    method: 'get',
    path: '/product-reviews',
    access: 'public',
    query: productReviewQuerySchema,
    response: createPageSchema(reviewSchema),
  },
  createProductReview: {
    method: 'post',
    path: '/products/:productId/reviews',
    access: 'user',
    body: reviewInputSchema,
    response: reviewSchema,
  },
} as const satisfies Record<string, Endpoint>;
