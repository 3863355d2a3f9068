import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/app/useFormatters';

export interface TimelineStep {
  label: string;
  /** Null for a step that has not happened yet. */
  time: string | null;
}

export function Timeline({ steps, timeZone }: { steps: TimelineStep[]; timeZone?: string }) {
  const { formatDateTime } = useFormatters();
  return (
    <View className="gap-4">
      <View className="absolute bottom-3 left-[5px] top-3 w-0.5 bg-border" />
      {steps.map(({ label, time }) => (
        <View key={label} className="flex-row items-center gap-3">
          <View
            className={`h-3 w-3 rounded-full border-2 ${time ? 'border-foreground bg-foreground' : 'border-foreground-muted bg-surface'}`}
          />
          <Text tone={time ? 'foreground' : 'foreground-muted'} className="flex-1">
            {label}
          </Text>
          {time ? <Text variant="caption">{formatDateTime(time, timeZone)}</Text> : null}
        </View>
      ))}
    </View>
  );
}
