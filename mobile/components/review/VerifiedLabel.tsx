import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

export function VerifiedLabel({ text }: { text: string }) {
  return (
    <View className="flex-row items-center gap-1">
      <Icon icon={BadgeCheck} size={15} tone="success" />
      <Text variant="caption" weight="medium" tone="success" className="shrink">
        {text}
      </Text>
    </View>
  );
}
