import type { RankedPerson } from '@tandian/contracts';
import { View } from 'react-native';
import { Stars } from '@/components/ui/Stars';
import { Text } from '@/components/ui/Text';

export function PersonScore({ person: { score, stars } }: { person: RankedPerson }) {
  return (
    <View className="items-end py-2">
      <Text variant="section">{score.toFixed(1)}</Text>
      <Stars rating={stars} size={12} />
    </View>
  );
}
