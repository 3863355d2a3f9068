import type { LucideIcon } from 'lucide-react-native';
import { Pressable } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { Icon } from './Icon';

const CONTAINER_CLASSES = { muted: 'bg-surface-muted', surface: 'bg-surface', primary: 'bg-foreground', plain: '' };

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  variant?: keyof typeof CONTAINER_CLASSES;
  isFilled?: boolean;
  isDisabled?: boolean;
}

export function IconButton({ icon, label, onPress, variant = 'muted', isFilled, isDisabled = false }: IconButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={twMerge(
        'h-11 w-11 items-center justify-center rounded-full active:opacity-60',
        CONTAINER_CLASSES[variant],
        isDisabled && 'opacity-40',
      )}
    >
      <Icon icon={icon} tone={variant === 'primary' ? 'background' : 'foreground'} isFilled={isFilled} />
    </Pressable>
  );
}
