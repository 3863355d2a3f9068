import type { RoomType } from '@tandian/contracts';
import BedDouble from 'lucide-react-native/icons/bed-double';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Photo } from '@/components/ui/Photo';
import { Text } from '@/components/ui/Text';

interface RoomSummaryProps {
  room: Pick<RoomType, 'name' | 'description' | 'mediaId'>;
  children?: ReactNode;
}

export function RoomSummary({ room, children }: RoomSummaryProps) {
  return (
    <View className="flex-row gap-3">
      <Photo mediaId={room.mediaId} fallbackIcon={BedDouble} className="h-[88px] w-28" />
      <View className="flex-1 items-start gap-1">
        <Text variant="item">{room.name}</Text>
        {room.description ? <Text variant="caption">{room.description}</Text> : null}
        {children}
      </View>
    </View>
  );
}
