import type { Quote } from '@tandian/contracts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';

/** Appears when a change to the order has made the applied red packet inapplicable. */
export function RemovedPacketNotice({ quote }: { quote: Quote }) {
  const { t } = useTranslation();
  const [appliedIds, setAppliedIds] = useState<string[]>([]);
  if (quote.redPacketId && !appliedIds.includes(quote.redPacketId)) {
    setAppliedIds([...appliedIds, quote.redPacketId]);
  }
  const isRemoved = quote.redPackets.some((packet) => packet.refusalReason && appliedIds.includes(packet.id));
  return isRemoved ? <Notice tone="warning" message={t('redPackets.removed')} /> : null;
}
