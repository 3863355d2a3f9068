import { merchantServiceSchema } from '@tandian/contracts';
import { insertMerchant } from '@tandian/server/modules/merchants/profileQueries';
import { setMerchantService } from '@tandian/server/modules/merchants/service';
import { upsertStaffMember } from '@tandian/server/modules/merchants/staffQueries';
import { readDemoMerchants, SHANGHAI_CITY_ID } from './demoMerchants';
import { getSeededMerchant, type SeedContext } from './seedContext';
import { createDemoUser } from './seedUsers';
import { SHOWCASE_MERCHANT_NAME, toDemoExternalId } from './testAccounts';

export async function seedMerchants(seed: SeedContext): Promise<void> {
  const { server, getPhoto } = seed;
  seed.merchants = await Promise.all(
    readDemoMerchants().map(async (merchant, index) => {
      const serialNumber = String(index).padStart(4, '0');
      const dishes = await Promise.all(
        merchant.dishes.map(async ({ name, picture }) => ({ name, mediaId: await getPhoto(picture) })),
      );
      const id = await insertMerchant(server.pool, {
        ...merchant,
        categoryIds: [merchant.categoryId],
        externalId: toDemoExternalId(merchant.nameEn),
        phone: merchant.cityId === SHANGHAI_CITY_ID ? `+86215555${serialNumber}` : null,
        photoMediaIds: [...new Set([await getPhoto(merchant.picture), ...dishes.map((dish) => dish.mediaId)])],
        dishes,
      });
      const owner =
        merchant.nameEn === SHOWCASE_MERCHANT_NAME
          ? seed.owner
          : await createDemoUser(server, `+861990002${serialNumber}`, `${merchant.name}店长`);
      await upsertStaffMember(server.pool, id, owner.id, 'owner');
      return { ...merchant, id, owner };
    }),
  );
  for (const service of merchantServiceSchema.options) {
    await setMerchantService(server, getSeededMerchant(seed, SHOWCASE_MERCHANT_NAME).id, service, true);
  }
}
