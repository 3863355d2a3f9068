import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

/** An empty or error state. */
export function Message({ icon, text }: { icon: LucideIcon; text: string }) {
  return (
    <View className="items-center gap-2 px-3 py-1">
      <Icon icon={icon} size={26} tone="foreground-muted" />
      <Text variant="caption" tone="foreground" className="text-center">
        {text}
      </Text>
    </View>
  );
}
