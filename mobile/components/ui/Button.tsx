import type { LucideIcon } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Pressable, View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { useIsOnline } from '@/hooks/app/useIsOnline';
import { useTheme } from '@/hooks/app/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';

const VARIANTS = {
  primary: { container: 'border-foreground bg-foreground', tone: 'background' },
  secondary: { container: 'border-border bg-surface', tone: 'foreground' },
  muted: { container: 'border-surface-muted bg-surface-muted', tone: 'foreground' },
  danger: { container: 'border-border bg-surface', tone: 'danger' },
} as const;
const DISABLED_VARIANT = { container: 'border-border bg-surface-muted', tone: 'foreground-muted' } as const;

export interface ButtonProps {
  label: string;
  /** What a screen reader says when `label` depends on the text around the button. */
  accessibilityLabel?: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: 'regular' | 'small';
  icon?: LucideIcon;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** While offline, the button is disabled and says why. */
  needsNetwork?: boolean;
  className?: string;
}

export function Button({
  label,
  accessibilityLabel = label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  isDisabled = false,
  needsNetwork = false,
  className,
}: ButtonProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isBlockedOffline = !useIsOnline() && needsNetwork;
  const isUnavailable = isDisabled || isBlockedOffline;
  const { container, tone } = isUnavailable ? DISABLED_VARIANT : VARIANTS[variant];
  const isSmall = size === 'small';
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      accessibilityHint={isBlockedOffline ? t('common.needsNetwork') : undefined}
      disabled={isUnavailable || isLoading}
      onPress={() => onPress()}
      className={twMerge(
        'flex-row items-center justify-center gap-2 rounded-full border py-1 active:opacity-70',
        isSmall ? 'min-h-11 px-4' : 'min-h-[52px] px-5',
        container,
        className,
      )}
    >
      {isLoading ? (
        <ActivityIndicator color={colors[tone]} aria-hidden />
      ) : (
        icon && <Icon icon={icon} size={18} tone={tone} />
      )}
      <View className="shrink items-center">
        <Text variant={isSmall ? 'caption' : 'item'} weight="semibold" tone={tone} className="text-center">
          {label}
        </Text>
        {isBlockedOffline && !isSmall && (
          <Text variant="micro" tone={tone}>
            {t('common.needsNetwork')}
          </Text>
        )}
      </View>
    </Pressable>
  );
}
