import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, Pressable, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { THEME_COLORS } from '@/constants/theme';

const VARIANTS = {
  primary: { container: 'bg-foreground', tone: 'background' },
  muted: { container: 'bg-surface-muted', tone: 'foreground' },
} as const;

interface PillButtonProps {
  label: string;
  detail?: string;
  icon: LucideIcon;
  variant?: keyof typeof VARIANTS;
  isLoading?: boolean;
  onPress: () => void;
}

export function PillButton({ label, detail, icon, variant = 'primary', isLoading = false, onPress }: PillButtonProps) {
  const { container, tone } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-busy={isLoading}
      disabled={isLoading}
      onPress={() => onPress()}
      className={`min-h-12 flex-row items-center gap-2 rounded-full px-3.5 py-1 active:opacity-70 ${container}`}
    >
      {isLoading ? (
        <ActivityIndicator size={18} color={THEME_COLORS.dark[tone]} aria-hidden />
      ) : (
        <Icon icon={icon} size={18} tone={tone} />
      )}
      <View className="shrink">
        <Text weight="semibold" tone={tone} className="text-[14px] leading-[18px]">
          {label}
        </Text>
        {detail ? (
          <Text variant="micro" weight="regular" tone={tone}>
            {detail}
          </Text>
        ) : null}
      </View>
    </Pressable>
  );
}
