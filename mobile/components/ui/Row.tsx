import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from './Icon';
import { Text, type TextTone } from './Text';

export const ROW_CLASSES = 'min-h-[52px] flex-row items-center gap-3 border-t border-border';

interface RowProps {
  title: string;
  subtitle?: string | null;
  icon?: LucideIcon;
  tone?: TextTone;
  value?: string;
  trailing?: ReactNode;
  onPress?: () => void;
}

/** One line of a `RowGroup`. */
export function Row({ title, subtitle, icon, tone, value, trailing, onPress }: RowProps) {
  const content = (
    <>
      {icon && <Icon icon={icon} size={18} tone={tone} />}
      <View className="flex-1 py-2.5">
        <Text tone={tone}>{title}</Text>
        {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
      </View>
      {value ? (
        <Text tone="foreground-muted" className="max-w-[60%] py-2.5 text-right">
          {value}
        </Text>
      ) : null}
      {trailing}
    </>
  );
  if (!onPress) {
    return <View className={ROW_CLASSES}>{content}</View>;
  }
  return (
    <Pressable role="button" onPress={() => onPress()} className={`${ROW_CLASSES} active:opacity-60`}>
      {content}
      <Icon icon={ChevronRight} size={18} tone="foreground-muted" />
    </Pressable>
  );
}
