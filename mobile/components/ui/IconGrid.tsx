import type { LucideIcon } from 'lucide-react-native';
import { Pressable, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';

export interface IconGridItem {
  label: string;
  icon: LucideIcon;
  onPress: () => void;
}

export function IconGrid({ items, columnCount }: { items: IconGridItem[]; columnCount: number }) {
  return (
    <View className="flex-row flex-wrap gap-y-3">
      {items.map(({ label, icon, onPress }) => (
        <Pressable
          key={label}
          role="button"
          onPress={() => onPress()}
          className="items-center gap-1.5 active:opacity-60"
          style={{ width: `${100 / columnCount}%` }}
        >
          <View className="h-[52px] w-[52px] items-center justify-center rounded-2xl bg-surface-muted">
            <Icon icon={icon} size={22} />
          </View>
          <Text variant="micro" maxFontSizeMultiplier={1.2} className="px-0.5 text-center">
            {label}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}
