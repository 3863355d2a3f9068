import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { Text } from './Text';

export type BadgeTone = 'foreground-muted' | 'accent' | 'success' | 'warning' | 'danger';

export function Badge({
  label,
  tone = 'foreground-muted',
  className,
}: {
  label: string;
  tone?: BadgeTone;
  className?: string;
}) {
  return (
    <View
      className={twMerge(
        'rounded-md px-2 py-[3px]',
        tone === 'accent' ? 'bg-accent-muted' : 'bg-surface-muted',
        className,
      )}
    >
      <Text variant="micro" weight="semibold" tone={tone} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}
