import { Pressable } from 'react-native';
import { Text, type TextTone } from './Text';

export interface TextButtonProps {
  label: string;
  onPress: () => void;
  tone?: TextTone;
  isDisabled?: boolean;
}

export function TextButton({ label, onPress, tone = 'foreground-muted', isDisabled }: TextButtonProps) {
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      onPress={() => onPress()}
      className="min-h-11 min-w-11 items-center justify-center active:opacity-60"
    >
      <Text variant="caption" weight="medium" tone={tone}>
        {label}
      </Text>
    </Pressable>
  );
}
