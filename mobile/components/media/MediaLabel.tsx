import { View } from 'react-native';
import { Text } from '@/components/ui/Text';

/** A short label that is readable on any picture. `className` positions it. */
export function MediaLabel({ text, className = '' }: { text: string; className?: string }) {
  return (
    <View className={`pointer-events-none rounded-full bg-scrim px-2.5 py-1 ${className}`}>
      <Text variant="micro" weight="semibold" tone="white">
        {text}
      </Text>
    </View>
  );
}
