import type { MapCluster } from '@tandian/contracts';
import Star from 'lucide-react-native/icons/star';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { CATEGORY_ICONS } from '@/constants/categoryIcons';

const MAX_DISPLAYED_COUNT = 999;

/** A count for several merchants. One merchant shows its rating, or its category while it is unrated. */
export function ClusterMarker({
  cluster: { count, merchant },
  isSelected,
}: {
  cluster: MapCluster;
  isSelected: boolean;
}) {
  if (!merchant) {
    return (
      <View
        className={twMerge(
          'h-11 min-w-11 items-center justify-center rounded-full border-2 border-background px-1.5',
          isSelected ? 'bg-accent' : 'bg-foreground',
        )}
      >
        <Text variant="caption" weight="bold" tone="background" maxFontSizeMultiplier={1.2}>
          {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
        </Text>
      </View>
    );
  }
  const [categoryId] = merchant.categoryIds;
  const tone = isSelected ? 'background' : 'foreground';
  return (
    <View className="h-11 min-w-11 items-center justify-center">
      <View
        className={twMerge(
          'h-8 flex-row items-center gap-1 rounded-full border px-[7px]',
          isSelected ? 'border-accent bg-accent' : 'border-foreground-muted bg-surface',
        )}
      >
        {merchant.rating === null ? (
          categoryId && <Icon icon={CATEGORY_ICONS[categoryId]} size={16} tone={tone} />
        ) : (
          <>
            <Icon icon={Star} size={11} tone={tone} isFilled />
            <Text variant="caption" weight="bold" tone={tone} maxFontSizeMultiplier={1.2}>
              {merchant.rating.toFixed(1)}
            </Text>
          </>
        )}
      </View>
    </View>
  );
}
