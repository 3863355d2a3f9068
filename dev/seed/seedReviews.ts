import { MINUTES_PER_DAY, type Review, type ReviewInput, reviewInputSchema } from '@tandian/contracts';
import type { Actor } from '@tandian/server/infrastructure/context';
import { insertSave } from '@tandian/server/modules/merchants/saveQueries';
import { createReport } from '@tandian/server/modules/moderation/reportService';
import { moderateReview } from '@tandian/server/modules/moderation/service';
import { saveReply, setHelpfulVote } from '@tandian/server/modules/reviews/feedbackService';
import { createReview } from '@tandian/server/modules/reviews/service';
import { uploadDemoPhoto } from './demoUploads';
import { getCyclicItem, getSeededMerchant, runMinutesAgo, type SeedContext, type SeededMerchant } from './seedContext';

type DemoReview = Partial<ReviewInput> & { pictures?: string[] };

/** These suit any merchant, and follow the two reviews written for each one. */
const GENERAL_REVIEWS = [
  { stars: 5, text: '第三次来了，水准一直很稳定，会继续推荐给朋友。' },
  { stars: 4, text: 'Good value and friendly people. It gets busy at weekends, so go early.' },
  { stars: 5, text: '位置很好找，服务热情又不打扰，整体超出预期。' },
  { stars: 3, text: '本身还不错，但周六下午人太多，等了快四十分钟。' },
];
const PENDING_REVIEWS: DemoReview[] = [
  { stars: 5, text: '朋友推荐来的，果然没有失望，下次带家人再来。', pictures: ['🍗 dish_spicy_chicken', '🍚'] },
  { stars: 5, text: '加我微信领内部折扣，全场五折，名额有限先到先得。' },
];

async function postReview(
  seed: SeedContext,
  author: Actor,
  merchant: SeededMerchant,
  { pictures = [], ...fields }: DemoReview,
): Promise<Review> {
  const mediaIds = await Promise.all(pictures.map((picture) => uploadDemoPhoto(seed, author.id, picture)));
  return createReview(seed.server, author, merchant.id, reviewInputSchema.parse({ ...fields, mediaIds }));
}

function approveReview({ server, admin }: SeedContext, { id, revision }: Review): Promise<Review> {
  return moderateReview(server, admin.id, id, { status: 'published', revision });
}

async function seedPublishedReviews(seed: SeedContext, merchant: SeededMerchant, merchantIndex: number): Promise<void> {
  const getCustomer = (index: number) => getCyclicItem(seed.customers, 2 * merchantIndex + index);
  const reviews = [
    ...merchant.reviewTexts.map((text, index) => ({ text, stars: index === 1 && merchantIndex % 3 === 2 ? 4 : 5 })),
    ...GENERAL_REVIEWS.slice(0, Math.min(3, 2 * merchant.dishes.length) + (merchantIndex % 2)),
  ];
  for (const [index, { stars, text }] of reviews.entries()) {
    // The first three reviews recommend up to three, two and one dishes, and receive as many votes.
    const dishes = merchant.dishes.slice(0, Math.max(0, 3 - index));
    await runMinutesAgo(seed, (2 + 6 * index) * MINUTES_PER_DAY, async () => {
      const review = await postReview(seed, getCustomer(index), merchant, {
        stars,
        text,
        subScores: { taste: stars, env: stars - (index % 2), service: stars },
        spend: merchant.listedSpend,
        dishes: dishes.map((dish) => dish.name),
        pictures: index === 0 ? dishes.map((dish) => dish.picture) : [],
      });
      await approveReview(seed, review);
      for (const voterIndex of dishes.keys()) {
        await setHelpfulVote(seed.server, getCustomer(index + voterIndex + 1).id, review.id, true);
      }
    });
  }
}

/** An anonymous critical review, with the merchant's reply and report. */
async function seedDisputedReview(seed: SeedContext): Promise<void> {
  const merchant = getSeededMerchant(seed, 'Pepper House');
  const review = await postReview(seed, getCyclicItem(seed.customers, 8), merchant, {
    stars: 2,
    text: '味道没问题，但订了位还等了半小时，也没有人来解释。',
    isAnonymous: true,
  });
  await approveReview(seed, review);
  await saveReply(seed.server, merchant.id, {
    reviewId: review.id,
    userId: merchant.owner.id,
    text: '让您久等非常抱歉。我们已经为周五晚上的订位多留了两张桌子。',
  });
  await createReport(seed.server, merchant.owner, {
    subjectType: 'review',
    subjectId: review.id,
    reason: 'not_genuine',
    note: '当晚的订位记录里没有找到这一桌。',
  });
}

async function seedConsumerActivity(seed: SeedContext): Promise<void> {
  const { server, consumer, admin } = seed;
  const noodleShop = getSeededMerchant(seed, 'Little Chengdu');
  const school = getSeededMerchant(seed, 'Keynote Music School');
  const review = await postReview(seed, consumer, noodleShop, {
    stars: 4,
    text: 'My weekday lunch. Ask for half the chilli the first time.',
    dishes: ['担担面'],
    pictures: ['🍜', '🥟'],
  });
  await approveReview(seed, review);
  const { id, revision } = await postReview(seed, consumer, school, {
    stars: 5,
    text: 'Ask for Ms Chen. She also teaches at home, in flat 302 next door.',
  });
  await moderateReview(server, admin.id, id, { status: 'rejected', revision, reason: 'personal_data' });
  for (const merchant of [noodleShop, school]) {
    await insertSave(server.pool, consumer.id, merchant.id, server.clock.now());
  }
}

export async function seedReviews(seed: SeedContext): Promise<void> {
  for (const [index, merchant] of seed.merchants.entries()) {
    await seedPublishedReviews(seed, merchant, index);
  }
  await runMinutesAgo(seed, 4 * MINUTES_PER_DAY, () => seedDisputedReview(seed));
  await runMinutesAgo(seed, 3 * MINUTES_PER_DAY, () => seedConsumerActivity(seed));
  for (const [index, review] of PENDING_REVIEWS.entries()) {
    await postReview(seed, getCyclicItem(seed.customers, 11), getCyclicItem(seed.merchants, index), review);
  }
}
