import { View } from 'react-native';

export function ProgressMeter({ fraction, label }: { fraction: number; label: string }) {
  const percentage = Math.round(100 * Math.min(1, fraction));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      className="h-1.5 overflow-hidden rounded-full bg-border"
    >
      <View className="h-full rounded-full bg-foreground" style={{ width: `${percentage}%` }} />
    </View>
  );
}
