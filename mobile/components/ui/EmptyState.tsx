import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { Button, type ButtonProps } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

export interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  /** Says what to do next. */
  message?: string;
  action?: ButtonProps;
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps) {
  return (
    <View className="items-center gap-2 px-6 py-10">
      <View className="mb-2 h-16 w-16 items-center justify-center rounded-full bg-surface-muted">
        <Icon icon={icon} size={28} tone="foreground-muted" />
      </View>
      <Text variant="item" className="text-center">
        {title}
      </Text>
      {message ? (
        <Text tone="foreground-muted" className="text-center">
          {message}
        </Text>
      ) : null}
      {action && <Button size="small" className="mt-3" {...action} />}
    </View>
  );
}
