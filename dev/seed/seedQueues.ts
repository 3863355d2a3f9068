import { tableTypeSchema } from '@tandian/contracts';
import { setMerchantService } from '@tandian/server/modules/merchants/service';
import { applyTicketAction, callNextTicket, issueTicket, setQueueOpen } from '@tandian/server/modules/queues/service';
import { getSeededMerchant, runMinutesAgo, type SeedContext } from './seedContext';

const MERCHANT_NAMES = ['Pepper House', 'Red Lantern Hot Pot', 'One Basket Dumplings', 'Kohaku Ramen'];
const WALK_IN_PARTY_SIZES = [2, 4, 6, 2, 3, 8, 1, 4, 2, 2, 5, 3, 2, 4, 2];
/** Two calls in each line give it a calling rate. */
const CALL_MINUTES_AGO = [6, 2];

export async function seedQueues(seed: SeedContext): Promise<void> {
  const { server } = seed;
  for (const name of MERCHANT_NAMES) {
    const merchantId = getSeededMerchant(seed, name).id;
    await setMerchantService(server, merchantId, 'queue', true);
    await setQueueOpen(server, merchantId, true);
    for (const [index, partySize] of WALK_IN_PARTY_SIZES.entries()) {
      await runMinutesAgo(seed, 25 - index, () => issueTicket(server, { merchantId, userId: null, partySize }));
    }
    for (const minuteCount of CALL_MINUTES_AGO) {
      for (const tableType of tableTypeSchema.options) {
        const ticket = await runMinutesAgo(seed, minuteCount, () => callNextTicket(server, merchantId, tableType));
        await applyTicketAction(server, merchantId, ticket.id, 'seat');
      }
    }
  }
}
