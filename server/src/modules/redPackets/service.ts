import type { RedPacket, RedPacketOption } from '@tandian/contracts';
import { ApiError } from '../../infrastructure/apiError';
import type { Database } from '../../infrastructure/database';
import { selectStaffRole } from '../merchants/staffQueries';
import { selectUnusedRedPackets } from './queries';

interface Purchase {
  merchantId: string;
  subtotal: number;
}

function getRefusalReason(packet: RedPacket, subtotal: number, isStaff: boolean): RedPacketOption['refusalReason'] {
  if (packet.status === 'expired') {
    return 'expired';
  }
  if (isStaff) {
    return 'own_merchant';
  }
  return subtotal < packet.minSpend ? 'below_min_spend' : null;
}

/** The user's unused packets, most valuable first, each with the reason why it does not apply. */
export async function listRedPacketOptions(
  database: Database,
  userId: string,
  { merchantId, subtotal }: Purchase,
  now: Date,
): Promise<RedPacketOption[]> {
  const packets = await selectUnusedRedPackets(database, userId, now);
  const isStaff = packets.length > 0 && (await selectStaffRole(database, merchantId, userId)) !== undefined;
  return packets.map((packet) => ({ ...packet, refusalReason: getRefusalReason(packet, subtotal, isStaff) }));
}

export async function getApplicableRedPacket(
  database: Database,
  userId: string,
  redPacketId: string,
  purchase: Purchase,
  now: Date,
): Promise<RedPacket> {
  const options = await listRedPacketOptions(database, userId, purchase, now);
  const option = options.find(({ id }) => id === redPacketId);
  if (!option || option.refusalReason) {
    const reason = option?.refusalReason ?? 'unavailable';
    throw new ApiError('red_packet_not_applicable', `redPacketId ${redPacketId} does not apply: ${reason}`, { reason });
  }
  return option;
}
