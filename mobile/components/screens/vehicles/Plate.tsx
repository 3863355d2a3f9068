import { formatPlate } from '@tandian/contracts';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';

export function Plate({ plate }: { plate: string }) {
  return (
    <View className="self-start rounded-lg border-2 border-foreground px-3 py-1">
      <Text variant="section" className="tracking-widest">
        {formatPlate(plate)}
      </Text>
    </View>
  );
}
