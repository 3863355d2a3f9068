import { MINUTES_PER_DAY, reviewInputSchema } from '@tandian/contracts';
import { moderateReview } from '@tandian/server/modules/moderation/service';
import { createReview } from '@tandian/server/modules/reviews/service';
import { getCyclicItem, runMinutesAgo, type SeedContext } from './seedContext';

/** These suit any merchant, and follow the two reviews written for each one. */
const GENERAL_REVIEWS = [
  { stars: 5, text: '第三次来了，水准一直很稳定，会继续推荐给朋友。' },
  { stars: 4, text: 'Good value and friendly people. It gets busy at weekends, so go early.' },
  { stars: 5, text: '位置很好找，服务热情又不打扰，整体超出预期。' },
  { stars: 3, text: '本身还不错，但周六下午人太多，等了快四十分钟。' },
];
const PENDING_REVIEW_TEXTS = [
  '朋友推荐来的，果然没有失望，下次带家人再来。',
  '加我微信领内部折扣，全场五折，名额有限先到先得。',
];

export async function seedReviews(seed: SeedContext): Promise<void> {
  const { server, admin, customers, merchants } = seed;
  for (const [merchantIndex, merchant] of merchants.entries()) {
    const specificReviews = merchant.reviewTexts.map((text, index) => ({
      text,
      stars: index === 1 && merchantIndex % 3 === 2 ? 4 : 5,
    }));
    const reviews = [
      ...specificReviews,
      ...GENERAL_REVIEWS.slice(0, Math.min(3, 2 * merchant.dishes.length) + (merchantIndex % 2)),
    ];
    for (const [index, { stars, text }] of reviews.entries()) {
      const input = reviewInputSchema.parse({
        stars,
        text,
        subScores: { taste: stars, env: stars - (index % 2), service: stars },
        spend: merchant.listedSpend,
      });
      await runMinutesAgo(seed, (2 + 6 * index) * MINUTES_PER_DAY, async () => {
        const review = await createReview(
          server,
          getCyclicItem(customers, 2 * merchantIndex + index),
          merchant.id,
          input,
        );
        await moderateReview(server, admin.id, review.id, { status: 'published', revision: review.revision });
      });
    }
  }
  for (const [index, text] of PENDING_REVIEW_TEXTS.entries()) {
    await createReview(
      server,
      getCyclicItem(customers, 11),
      getCyclicItem(merchants, index).id,
      reviewInputSchema.parse({ stars: 5, text }),
    );
  }
}
