import { allEndpoints } from '@tandian/contracts';
import { queryDatabase } from '../testServer';
import { accountRequests } from './accounts';
import { bookingRequests } from './bookings';
import { campaignRequests } from './campaigns';
import { discoveryRequests } from './discovery';
import { filmRequests } from './films';
import { hotelRequests } from './hotels';
import { merchantRequests } from './merchants';
import { moderationRequests } from './moderation';
import { orderRequests } from './orders';
import { queueRequests } from './queues';
import { reviewRequests } from './reviews';
import type { ApiRequest } from './sendRequest';
import { takeoutRequests } from './takeout';
import { watchRequests } from './watch';

/**
 * A succeeding request for every endpoint. A key is an endpoint's name, optionally followed by `:variant`. An entry
 * receives the fixture, prepares the data, and returns the request's parts. It can be called any number of times.
 */
export const REQUEST_CATALOGUE = {
  ...accountRequests,
  ...bookingRequests,
  ...campaignRequests,
  ...discoveryRequests,
  ...filmRequests,
  ...hotelRequests,
  ...merchantRequests,
  ...moderationRequests,
  ...orderRequests,
  ...queueRequests,
  ...reviewRequests,
  ...takeoutRequests,
  ...watchRequests,
};

const ENDPOINTS_BY_NAME = Object.fromEntries(allEndpoints);

export function getEndpoint(requestName: string) {
  return ENDPOINTS_BY_NAME[requestName.split(':')[0]];
}

/** By default, `merchantId` is the fixture's merchant, and `caller` is the fixture's user with the required role. */
export async function prepareRequest(requestName: string, fixture): Promise<ApiRequest> {
  const { method, path, access } = getEndpoint(requestName);
  const { merchant, user, admin } = fixture;
  const defaultCaller = { staff: merchant.owner, owner: merchant.owner, admin }[access] ?? user;
  await queryDatabase('DELETE FROM rate_limits');
  const { caller = defaultCaller, params, headers, query, body } = await REQUEST_CATALOGUE[requestName](fixture);
  const token = access === 'watch' ? caller.watchToken : caller.session.accessToken;
  return {
    method,
    path,
    params: { merchantId: merchant.id, ...params },
    query: { ...query },
    headers: { authorization: `Bearer ${token}`, ...headers },
    body,
  };
}
