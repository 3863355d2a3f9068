import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from './Icon';
import { ROW_CLASSES } from './Row';
import { Text } from './Text';

interface RadioRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  isSelected: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

export function RadioRow({ title, subtitle, leading, isSelected, isDisabled = false, onPress }: RadioRowProps) {
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`${ROW_CLASSES} active:opacity-60`}
    >
      {leading}
      <View className="flex-1 py-4">
        <Text tone={isDisabled ? 'foreground-muted' : 'foreground'} weight={isSelected ? 'semibold' : 'regular'}>
          {title}
        </Text>
        {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
      </View>
      {!isDisabled && (
        <Icon
          icon={isSelected ? CircleCheck : Circle}
          size={22}
          tone={isSelected ? 'foreground' : 'foreground-muted'}
        />
      )}
    </Pressable>
  );
}
