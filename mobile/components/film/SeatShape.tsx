import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

export type SeatState = 'available' | 'selected' | 'taken';

const SEAT_CLASSES: Record<SeatState, string> = {
  available: 'border-foreground-muted bg-surface',
  selected: 'border-success bg-success',
  taken: 'border-border bg-border',
};

export function SeatShape({ state, seatNumber }: { state: SeatState; seatNumber?: string }) {
  return (
    <View className={`h-8 w-9 items-center justify-center rounded-b-md rounded-t-xl border ${SEAT_CLASSES[state]}`}>
      {state === 'available' && (
        <Text variant="micro" tone="foreground-muted" maxFontSizeMultiplier={1.2}>
          {seatNumber}
        </Text>
      )}
      {state === 'selected' && <Icon icon={Check} size={18} tone="background" />}
      {state === 'taken' && <Icon icon={X} size={14} tone="foreground-muted" />}
    </View>
  );
}
