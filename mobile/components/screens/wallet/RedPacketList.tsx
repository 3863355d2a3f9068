import { type RedPacket, type RedPacketStatus, redPacketStatusSchema } from '@tandian/contracts';
import { router } from 'expo-router';
import Gift from 'lucide-react-native/icons/gift';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useRedPacketTerms } from '@/components/campaign/useRedPacketTerms';
import { Card } from '@/components/ui/Card';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { PagedList } from '@/components/ui/PagedList';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useRedPackets } from '@/hooks/campaigns/useCampaigns';

function RedPacketCard({ packet }: { packet: RedPacket }) {
  const { formatPrice } = useFormatters();
  const describeTerms = useRedPacketTerms();
  const isUnused = packet.status === 'unused';
  return (
    <Card className="flex-row items-center p-2.5">
      <View
        className={`min-h-[72px] min-w-20 items-center justify-center rounded-xl px-2 ${isUnused ? 'bg-festive' : 'bg-surface-muted'}`}
      >
        <Text variant="section" tone={isUnused ? 'white' : 'foreground-muted'}>
          {formatPrice(packet.amount, packet.currency)}
        </Text>
      </View>
      <View className="flex-1 gap-0.5">
        <Text variant="item" numberOfLines={2}>
          {packet.campaignTopic}
        </Text>
        <Text variant="caption">{describeTerms(packet)}</Text>
      </View>
    </Card>
  );
}

export function RedPacketList() {
  const { t } = useTranslation();
  const [status, setStatus] = useState<RedPacketStatus>('unused');
  const packets = useRedPackets(status);
  const statusOptions = redPacketStatusSchema.options.map((value) => ({ value, label: t(`vouchers.status.${value}`) }));
  return (
    <PagedList
      query={packets}
      header={<ChipGroup options={statusOptions} value={status} onChange={setStatus} />}
      renderItem={(packet) => <RedPacketCard packet={packet} />}
      empty={{
        icon: Gift,
        title: t('redPackets.empty'),
        message: t('redPackets.emptyHint'),
        action: { label: t('common.goHome'), onPress: () => router.navigate('/') },
      }}
    />
  );
}
