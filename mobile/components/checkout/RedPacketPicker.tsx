import type { Quote } from '@tandian/contracts';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { useRedPacketTerms } from '@/components/campaign/useRedPacketTerms';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { RadioRow } from '@/components/ui/RadioRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/app/useFormatters';

export function RedPacketPicker({ quote, onSelect }: { quote: Quote; onSelect: (redPacketId: string | null) => void }) {
  const { t } = useTranslation();
  const { formatExactPrice, formatPrice } = useFormatters();
  const describeTerms = useRedPacketTerms();
  const [isOpen, setIsOpen] = useState(false);
  const { redPackets, redPacketId, currency } = quote;
  const bestPacket = redPackets.find((packet) => !packet.refusalReason);
  const noPacketLabel = t(bestPacket ? 'redPackets.notUsed' : 'redPackets.noneApplies');

  function selectPacket(selectedId: string | null) {
    setIsOpen(false);
    onSelect(selectedId);
  }

  return (
    <>
      <Pressable
        role="button"
        onPress={() => setIsOpen(true)}
        className="-my-2.5 min-h-11 flex-row items-center gap-2 active:opacity-60"
      >
        <Text>{t('redPackets.name')}</Text>
        {redPacketId === bestPacket?.id && <Badge tone="accent" label={t('redPackets.bestApplied')} />}
        <Text
          weight={redPacketId ? 'semibold' : 'regular'}
          tone={redPacketId ? 'accent' : 'foreground-muted'}
          className="flex-1 text-right"
        >
          {redPacketId ? formatExactPrice(-quote.redPacketAmount, currency) : noPacketLabel}
        </Text>
        <Icon icon={ChevronRight} size={16} tone="foreground-muted" />
      </Pressable>
      {isOpen && (
        <Sheet title={t('redPackets.choose')} onClose={() => setIsOpen(false)}>
          <RowGroup>
            {redPackets.map((packet) => (
              <RadioRow
                key={packet.id}
                title={`${formatPrice(packet.amount, currency)} · ${packet.campaignTopic}`}
                subtitle={
                  packet.refusalReason
                    ? t(`redPackets.refusalReasons.${packet.refusalReason}`, {
                        amount: formatPrice(packet.minSpend - quote.subtotal, currency),
                      })
                    : describeTerms(packet)
                }
                isSelected={packet.id === redPacketId}
                isDisabled={packet.refusalReason !== null}
                onPress={() => selectPacket(packet.id)}
              />
            ))}
            <RadioRow
              title={t('redPackets.useNone')}
              isSelected={redPacketId === null}
              onPress={() => selectPacket(null)}
            />
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}
