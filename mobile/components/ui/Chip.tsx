import type { LucideIcon } from 'lucide-react-native';
import { Pressable } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { Icon } from './Icon';
import { Text } from './Text';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  isDisabled?: boolean;
  trailingIcon?: LucideIcon;
  role?: 'button' | 'radio' | 'checkbox';
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  isDisabled = false,
  trailingIcon,
  role = 'button',
}: ChipProps) {
  const tone = isSelected ? 'background' : 'foreground';
  return (
    <Pressable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      hitSlop={4}
      className={twMerge(
        'min-h-9 min-w-11 flex-row items-center justify-center gap-1 rounded-full px-3.5 active:opacity-70',
        isSelected ? 'bg-foreground' : 'bg-surface-muted',
        isDisabled && 'opacity-40',
      )}
    >
      <Text variant="caption" weight="medium" tone={tone}>
        {label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} size={14} tone={tone} />}
    </Pressable>
  );
}
