import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { twMerge } from 'tailwind-merge';

interface CardProps {
  children: ReactNode;
  /** Makes the whole card one button, so it must contain no other. */
  onPress?: () => void;
  className?: string;
}

export function Card({ children, onPress, className }: CardProps) {
  const classes = twMerge('gap-3 rounded-2xl border border-border bg-surface p-4', className);
  return onPress ? (
    <Pressable role="button" onPress={() => onPress()} className={`${classes} active:opacity-70`}>
      {children}
    </Pressable>
  ) : (
    <View className={classes}>{children}</View>
  );
}
