import { type Coordinates, findNearestCity, type WatchSnapshot } from '@tandian/contracts';
import type { ServerContext } from '../../infrastructure/context';
import { type Database, runInTransaction } from '../../infrastructure/database';
import { enforceRateLimit } from '../../infrastructure/rateLimit';
import { selectUser } from '../accounts/userQueries';
import { type CityRow, selectCities } from '../cities/queries';
import { getCity } from '../cities/service';
import { getMerchant } from '../merchants/service';
import { createNotification } from '../notifications/service';
import { searchMerchants } from '../search/service';
import { selectUnusedVouchers, selectWatchMerchants } from './queries';

const NEARBY_SEARCH = { categoryId: 'food', sort: 'distance', limit: 15 } as const;
const HANDOFF_LIMIT = { name: 'watch handoff', maxCount: 10, windowMinutes: 10 };

/** A position counts only inside a listed city. Otherwise the search starts from the centre of the user's city. */
async function findSearchOrigin(
  database: Database,
  userId: string,
  { lat, lng }: Partial<Coordinates>,
): Promise<{ city: CityRow | null; position?: Coordinates }> {
  if (lat !== undefined && lng !== undefined) {
    const position = { lat, lng };
    const city = findNearestCity(await selectCities(database), position);
    if (city) {
      return { city, position };
    }
  }
  const { cityId } = await selectUser(database, userId);
  return { city: cityId === null ? null : await getCity(database, cityId) };
}

export async function getWatchSnapshot(
  context: ServerContext,
  userId: string,
  query: Partial<Coordinates>,
): Promise<WatchSnapshot> {
  const now = context.clock.now();
  const { city, position } = await findSearchOrigin(context.pool, userId, query);
  const matches = city && (await searchMerchants(context, { ...NEARBY_SEARCH, ...position, cityId: city.id }));
  return {
    city,
    isUserPosition: position !== undefined,
    merchants: matches ? await selectWatchMerchants(context.pool, matches.items, now) : [],
    vouchers: await selectUnusedVouchers(context.pool, userId, now),
  };
}

export async function sendWatchHandoff(context: ServerContext, userId: string, merchantId: string): Promise<void> {
  await enforceRateLimit(context, HANDOFF_LIMIT, userId);
  const { name, nameEn } = await getMerchant(context.pool, merchantId);
  const params = { merchantName: name, merchantNameEn: nameEn };
  const link = `/merchants/${merchantId}`;
  await runInTransaction(context.pool, (client) =>
    createNotification(client, { userId, kind: 'watch_handoff', params, link }, context.clock.now()),
  );
}
