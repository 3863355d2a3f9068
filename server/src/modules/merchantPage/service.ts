import { maskPhone, type MerchantPage } from '@tandian/contracts';
import type { Actor, ServerContext } from '../../infrastructure/context';
import { selectDealsOnSale } from '../deals/queries';
import { buildPhotoLink } from '../media/urls';
import { isMerchantSaved } from '../merchants/saveQueries';
import { getMerchant } from '../merchants/service';
import { selectPromotions } from '../promotions/queries';
import { selectRankedPeople } from '../rankings/queries';
import { getReviewOverview } from '../reviews/overviewService';
import { listVideos } from '../videos/service';

const VIDEO_COUNT = 6;

export async function getMerchantPage(
  context: ServerContext,
  actor: Actor | null,
  merchantId: string,
): Promise<MerchantPage> {
  const merchant = await getMerchant(context.pool, merchantId);
  const hasClasses = merchant.categoryIds.includes('education');
  const [promotions, deals, reviewOverview, videos, classVideos, rankedPeople, isSaved] = await Promise.all([
    selectPromotions(context.pool, merchantId),
    selectDealsOnSale(context.pool, merchantId, context.clock.now()),
    getReviewOverview(context, actor, merchant),
    listVideos(context, actor, merchantId, { kind: 'user', limit: VIDEO_COUNT }),
    hasClasses ? listVideos(context, actor, merchantId, { kind: 'class_record', limit: VIDEO_COUNT }) : { items: [] },
    selectRankedPeople(context.pool, merchantId),
    actor !== null && isMerchantSaved(context.pool, actor.id, merchantId),
  ]);
  return {
    ...merchant,
    ...reviewOverview,
    phoneMasked: merchant.phone && maskPhone(merchant.phone),
    deals,
    promotions,
    photos: merchant.photoMediaIds.map((mediaId) => buildPhotoLink(context, mediaId, 'public')),
    videos: videos.items,
    classVideos: classVideos.items,
    rankedPeople,
    isSaved,
  };
}
