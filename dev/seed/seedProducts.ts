import { MINUTES_PER_DAY, type ProductInput, reviewInputSchema } from '@tandian/contracts';
import { moderateReview } from '@tandian/server/modules/moderation/service';
import { createProduct, createProductReview } from '@tandian/server/modules/reviews/productService';
import { getCyclicItem, runMinutesAgo, type SeedContext } from './seedContext';

const DEMO_PRODUCTS: (ProductInput & { picture: string; reviews: { stars: number; text: string }[] })[] = [
  {
    brand: 'Dewmoss 露苔',
    name: 'Barrier Cream',
    category: 'skincare',
    picture: '🧴',
    reviews: [
      { stars: 5, text: '换季泛红的时候用了两周就稳住了，没有香味，干皮很安心。' },
      { stars: 4, text: 'Rich enough for a Shanghai winter, but it pills under sunscreen if you rush.' },
      { stars: 3, text: '混油皮夏天用偏厚，鼻翼闷了两颗痘，只能晚上薄涂。' },
    ],
  },
  {
    brand: 'Shiyan 柿颜',
    name: 'Velvet Lipstick 07',
    category: 'makeup',
    picture: '💄',
    reviews: [
      { stars: 5, text: 'A warm persimmon red that survived a whole hot pot dinner. Use a balm first.' },
      { stars: 4, text: '黄皮很显白，薄涂适合通勤，就是稍微有点沾杯。' },
    ],
  },
  {
    brand: 'Lane Nine 九弄',
    name: 'Osmanthus Rain',
    category: 'fragrance',
    picture: '🌼',
    reviews: [
      { stars: 4, text: '像雨后路过一棵桂花树，不甜腻，留香大约四个小时。' },
      { stars: 5, text: 'Quiet enough for the office, and two people asked what it was.' },
    ],
  },
  {
    brand: 'Ricewell 米井',
    name: 'Camellia Hair Oil',
    category: 'hair_and_body',
    picture: '🌺',
    reviews: [{ stars: 4, text: '漂过的发尾用两滴就顺了，不塌，就是滴管不太好用。' }],
  },
];

export async function seedProducts(seed: SeedContext): Promise<void> {
  const { server, admin, customers } = seed;
  for (const [productIndex, { picture, reviews, ...fields }] of DEMO_PRODUCTS.entries()) {
    const product = await createProduct(server, admin, fields);
    for (const [index, review] of reviews.entries()) {
      const author = getCyclicItem(customers, 3 * productIndex + index);
      const input = reviewInputSchema.parse({ ...review, mediaIds: index === 0 ? [await seed.getPhoto(picture)] : [] });
      await runMinutesAgo(seed, (1 + productIndex + 5 * index) * MINUTES_PER_DAY, async () => {
        const { id, revision } = await createProductReview(server, author, product.id, input);
        await moderateReview(server, admin.id, id, { status: 'published', revision });
      });
    }
  }
}
