import { createDailyHours, merchantServiceSchema } from '@tandian/contracts';
import { createAdmin, createUser } from '../accounts';
import { readBody } from '../http';
import { createClaimedMerchant } from '../merchants';
import { queryDatabase } from '../testServer';

export const TODAY = '2027-03-01';
export const POSITION = { lat: 31.2252, lng: 121.4431 };
export const ALL_DAY_HOURS = { ...createDailyHours({ open: '00:00', close: '00:00' }), closedDates: ['2027-10-01'] };

/** The callers of the catalogue's requests, and a claimed merchant that is made to offer every service all day. */
export async function createRequestFixture({ merchant = undefined, user = undefined } = {}) {
  const { id, owner } = merchant ?? (await createClaimedMerchant({ services: [] }));
  await queryDatabase('UPDATE merchants SET services = $2 WHERE id = $1', [id, merchantServiceSchema.options]);
  await readBody(owner.patch(`/merchants/${id}/profile`, { ...POSITION, hours: ALL_DAY_HOURS }));
  return { merchant: { id, owner }, user: user ?? (await createUser()), admin: await createAdmin() };
}

/** Wraps `createEntity` so that it runs once for each fixture, which keeps repeated requests within count limits. */
export function memoizeByFixture(createEntity) {
  const entities = new WeakMap();
  return (fixture) => {
    entities.set(fixture, entities.get(fixture) ?? createEntity(fixture));
    return entities.get(fixture);
  };
}

/** An entry whose request is always `request`, and follows `prepareData`. */
export function defineRequest(request = {}, prepareData?) {
  return async (fixture) => {
    await prepareData?.(fixture);
    return request;
  };
}
