import { guideInputSchema } from '@tandian/contracts';
import { createGuide } from '@tandian/server/modules/guides/service';
import { DEMO_GUIDES } from './demoGuides';
import { getSeededMerchant, type SeedContext } from './seedContext';

export async function seedGuides(seed: SeedContext): Promise<void> {
  for (const { picture, entries, ...fields } of DEMO_GUIDES) {
    const input = guideInputSchema.parse({
      isPublished: true,
      ...fields,
      cityId: getSeededMerchant(seed, entries[0].nameEn).cityId,
      coverMediaId: await seed.getPhoto(picture),
      entries: entries.map((entry) => ({ ...entry, merchantId: getSeededMerchant(seed, entry.nameEn).id })),
    });
    await createGuide(seed.server, seed.admin, input);
  }
}
