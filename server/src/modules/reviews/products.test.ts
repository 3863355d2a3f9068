import { expect, it } from 'vitest';
import { createUser } from '../../../testing/accounts';
import { createProduct, createPublishedProductReview, postProductReview } from '../../../testing/discovery';
import { guest, readBody, readErrorCode } from '../../../testing/http';
import { createMerchant } from '../../../testing/merchants';
import {
  createPublishedReview,
  fetchModerationQueue,
  postReport,
  REVIEW_INPUT,
  takeDownContent,
} from '../../../testing/reviews';

function fetchProduct(product) {
  return readBody(guest.get(`/products/${product.id}`));
}

async function fetchItems(path, query = {}) {
  return (await readBody(guest.get(path, query))).items;
}

it('treats names that differ in case, width and spaces as one product', async () => {
  const product = await createProduct();

  expect(await createProduct({ brand: 'ＤＥＷＭＯＳＳ', name: 'barrier  cream' })).toEqual(product);
});

it('does not list a product whose only review is pending', async () => {
  await readBody(postProductReview(await createUser(), await createProduct()));

  expect(await fetchItems('/products')).toEqual([]);
});

it('finds a reviewed product by parts of its brand and name', async () => {
  await createPublishedProductReview(await createProduct());
  await createPublishedProductReview(await createProduct({ name: 'Lip Tint' }));

  expect(await fetchItems('/products', { query: 'cream dew' })).toMatchObject([{ name: 'Barrier Cream' }]);
});

it('sends a product review to the moderation queue', async () => {
  const product = await createProduct();

  await postProductReview(await createUser(), product);

  expect(await fetchModerationQueue('reviews')).toMatchObject([{ product: { id: product.id }, merchant: null }]);
});

it('shows the mean of the published reviews', async () => {
  const product = await createProduct();
  await createPublishedProductReview(product, { stars: 5 });
  await createPublishedProductReview(product, { stars: 2 });
  await postProductReview(await createUser(), product, { stars: 1 });

  expect(await fetchProduct(product)).toMatchObject({ rating: 3.5, reviewCount: 2 });
});

it.each([
  ['an edit', (review) => review.author.put(`/reviews/${review.id}`, REVIEW_INPUT)],
  ['a deletion', (review) => review.author.delete(`/reviews/${review.id}`)],
  ['a takedown', (review) => takeDownContent('review', review.id)],
])('recomputes the mean after %s', async (_label, changeReview) => {
  const product = await createProduct();

  await changeReview(await createPublishedProductReview(product));

  expect(await fetchProduct(product)).toMatchObject({ rating: null, reviewCount: 0 });
});

it('counts the 30 days for each product', async () => {
  const product = await createProduct();
  const { author } = await createPublishedProductReview(product);

  expect(await readErrorCode(postProductReview(author, product))).toBe('review_cooldown');
  expect((await postProductReview(author, await createProduct({ name: 'Lip Tint' }))).status).toBe(200);
});

it("limits the feed to one category's product reviews", async () => {
  await createPublishedReview(await createMerchant());
  await createPublishedProductReview(await createProduct());
  await createPublishedProductReview(await createProduct({ name: 'Lip Tint', category: 'makeup' }));

  expect(await fetchItems('/product-reviews', { category: 'makeup' })).toMatchObject([
    { product: { name: 'Lip Tint' } },
  ]);
});

it('accepts a report about a product review', async () => {
  const review = await createPublishedProductReview(await createProduct());

  await postReport(await createUser(), 'review', review.id);

  expect(await fetchModerationQueue('reports')).toMatchObject([{ merchant: null, review: { id: review.id } }]);
});
