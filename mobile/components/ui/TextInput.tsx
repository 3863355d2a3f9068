import type { Ref } from 'react';
import { TextInput as NativeTextInput, type TextInputProps as NativeTextInputProps } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { useLocale } from '@/hooks/app/useLocale';
import { useTheme } from '@/hooks/app/useTheme';
import { FONT_CLASSES } from './Text';

/** `value` and `maxLength` are excluded, because either can break pinyin composition on iOS. */
export type TextInputProps = Omit<NativeTextInputProps, 'value' | 'maxLength'> & { ref?: Ref<NativeTextInput> };

export function TextInput({ className, ...props }: TextInputProps) {
  const { colors, colorScheme } = useTheme();
  const locale = useLocale();
  return (
    <NativeTextInput
      placeholderTextColor={colors['foreground-muted']}
      keyboardAppearance={colorScheme}
      maxFontSizeMultiplier={1.6}
      className={twMerge(
        'min-h-11 min-w-0 flex-1 text-[16px] text-foreground',
        FONT_CLASSES[locale].regular,
        className,
      )}
      {...props}
    />
  );
}
