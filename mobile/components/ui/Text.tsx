import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { useLocale } from '@/hooks/app/useLocale';

const VARIANTS = {
  display: { size: 'text-[56px] leading-[64px]', weight: 'bold' },
  title: { size: 'text-[28px] leading-[35px]', weight: 'bold' },
  section: { size: 'text-[19px] leading-[26px]', weight: 'bold' },
  item: { size: 'text-[16px] leading-[22px]', weight: 'semibold' },
  body: { size: 'text-[15px] leading-[22px]', weight: 'regular' },
  caption: { size: 'text-[13px] leading-[18px]', weight: 'regular' },
  micro: { size: 'text-[12px] leading-[16px]', weight: 'medium' },
} as const;

/** Chinese uses the system font. */
export const FONT_CLASSES = {
  en: {
    regular: 'font-geist',
    medium: 'font-geist-medium',
    semibold: 'font-geist-semibold',
    bold: 'font-geist-bold',
    accent: 'font-fraunces',
  },
  'zh-CN': {
    regular: 'font-normal',
    medium: 'font-medium',
    semibold: 'font-semibold',
    bold: 'font-bold',
    accent: 'font-bold',
  },
};

const TONE_CLASSES = {
  foreground: 'text-foreground',
  'foreground-muted': 'text-foreground-muted',
  background: 'text-background',
  accent: 'text-accent',
  success: 'text-success',
  warning: 'text-warning',
  danger: 'text-danger',
  white: 'text-white',
};

export type TextTone = keyof typeof TONE_CLASSES;

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  weight?: keyof typeof FONT_CLASSES.en;
  /** A caption is muted by default. */
  tone?: TextTone;
}

export function Text({
  variant = 'body',
  weight = VARIANTS[variant].weight,
  tone = variant === 'caption' ? 'foreground-muted' : 'foreground',
  className,
  ...props
}: TextProps) {
  const locale = useLocale();
  return (
    <NativeText
      maxFontSizeMultiplier={1.6}
      className={twMerge(VARIANTS[variant].size, FONT_CLASSES[locale][weight], TONE_CLASSES[tone], className)}
      {...props}
    />
  );
}
