import type { Deal } from '@tandian/contracts';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Photo } from '@/components/ui/Photo';
import { Price } from '@/components/ui/Price';
import { Text } from '@/components/ui/Text';

interface DealSummaryProps {
  deal: Deal;
  caption: string;
}

export function DealSummary({ deal, caption }: DealSummaryProps) {
  return (
    <View className="flex-row items-center gap-3">
      <Photo mediaId={deal.mediaId ?? deal.merchant.coverMediaId} fallbackIcon={Ticket} className="h-[68px] w-[68px]" />
      <View className="flex-1">
        <Text weight="semibold" numberOfLines={2}>
          {deal.title}
        </Text>
        <Text variant="caption">{caption}</Text>
        <Price amount={deal.price} originalAmount={deal.originalPrice} currency={deal.currency} />
      </View>
    </View>
  );
}

export function DealCard({
  trailing,
  onPress,
  ...summaryProps
}: DealSummaryProps & { trailing: ReactNode; onPress: () => void }) {
  return (
    <Card className="flex-row items-center p-2.5">
      <Pressable role="button" onPress={() => onPress()} className="flex-1 active:opacity-70">
        <DealSummary {...summaryProps} />
      </Pressable>
      {trailing}
    </Card>
  );
}
