import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { TextButton, type TextButtonProps } from './TextButton';

interface NoticeProps {
  message: string;
  tone?: 'foreground-muted' | 'success' | 'warning' | 'danger';
  icon?: LucideIcon;
  action?: TextButtonProps;
}

export function Notice({
  message,
  tone = 'foreground-muted',
  icon = tone === 'danger' ? CircleAlert : Info,
  action,
}: NoticeProps) {
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live="polite"
      className="min-h-11 flex-row items-center gap-2 rounded-xl bg-surface-muted px-3"
    >
      <Icon icon={icon} size={16} tone={tone} />
      <Text variant="caption" tone={tone} className="flex-1 py-2.5">
        {message}
      </Text>
      {action && <TextButton tone="foreground" {...action} />}
    </View>
  );
}
