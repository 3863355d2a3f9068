import { MINUTES_PER_DAY, type Video, type VideoKind } from '@tandian/contracts';
import { moderateVideo } from '@tandian/server/modules/moderation/service';
import { createVideo } from '@tandian/server/modules/videos/service';
import { uploadDemoPhoto, uploadDemoVideo } from './demoUploads';
import { getCyclicItem, getSeededMerchant, runMinutesAgo, type SeedContext } from './seedContext';

interface DemoVideo {
  nameEn: string;
  kind: VideoKind;
  picture: string;
  caption: string;
}

const PUBLISHED_VIDEOS: DemoVideo[] = [
  { nameEn: 'Pepper House', kind: 'user', picture: '🥘 dish_mapo_tofu', caption: '麻婆豆腐上桌还在冒泡' },
  {
    nameEn: 'Pepper House',
    kind: 'user',
    picture: '🏮 restaurant_interior',
    caption: 'Friday night, every table full',
  },
  { nameEn: 'Little Chengdu', kind: 'user', picture: '🍜', caption: '担担面要趁热拌开' },
  { nameEn: 'Ink and Brush School', kind: 'class_record', picture: '🖌 education_desk', caption: '第一课：握笔与横画' },
  { nameEn: 'Ink and Brush School', kind: 'class_record', picture: '📜', caption: '第二课：永字八法' },
  { nameEn: 'Keynote Music School', kind: 'class_record', picture: '🎹', caption: 'A first lesson for adults' },
];
const PENDING_VIDEO: DemoVideo = {
  nameEn: 'Old Wharf Canteen',
  kind: 'user',
  picture: '🍖 dish_braised_pork_belly',
  caption: '红烧肉一夹就断',
};

async function postVideo(
  seed: SeedContext,
  { nameEn, kind, picture, caption }: DemoVideo,
  customerIndex: number,
): Promise<Video> {
  const merchant = getSeededMerchant(seed, nameEn);
  const author =
    kind === 'class_record' ? merchant.owner : getCyclicItem([seed.consumer, ...seed.customers], customerIndex);
  const mediaId = await uploadDemoVideo(seed, author.id);
  const posterMediaId = await uploadDemoPhoto(seed, author.id, picture);
  return createVideo(seed.server, author.id, merchant.id, { mediaId, posterMediaId, caption, kind });
}

export async function seedVideos(seed: SeedContext): Promise<void> {
  for (const [index, demoVideo] of PUBLISHED_VIDEOS.entries()) {
    await runMinutesAgo(seed, (index + 1) * MINUTES_PER_DAY, async () => {
      const video = await postVideo(seed, demoVideo, index);
      await moderateVideo(seed.server, seed.admin.id, video.id, { status: 'published' });
    });
  }
  await postVideo(seed, PENDING_VIDEO, PUBLISHED_VIDEOS.length);
}
