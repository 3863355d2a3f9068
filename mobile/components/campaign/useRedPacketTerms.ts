import type { RedPacket } from '@tandian/contracts';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '@/hooks/app/useFormatters';

export function useRedPacketTerms(): (packet: RedPacket) => string {
  const { t } = useTranslation();
  const { formatDay, formatPrice } = useFormatters();
  return (packet) =>
    t('redPackets.terms', {
      minSpend: formatPrice(packet.minSpend, packet.currency),
      date: formatDay(packet.expiresAt),
    });
}
