import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Heading } from './Heading';
import { TextButton, type TextButtonProps } from './TextButton';

interface SectionProps {
  title: string;
  accent?: string;
  action?: TextButtonProps;
  children?: ReactNode;
}

export function Section({ title, accent, action, children }: SectionProps) {
  return (
    <View className="gap-3 pt-1">
      <View className="flex-row items-center justify-between gap-3">
        <Heading accent={accent} className="shrink">
          {title}
        </Heading>
        {action && (
          <View className="-my-3">
            <TextButton {...action} />
          </View>
        )}
      </View>
      {children}
    </View>
  );
}
