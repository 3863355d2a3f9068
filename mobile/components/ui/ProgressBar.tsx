import { View } from 'react-native';

const FILL_CLASSES = { foreground: 'bg-foreground', rating: 'bg-rating' };

interface ProgressBarProps {
  label: string;
  /** From 0 to 100. */
  percent: number;
  tone?: keyof typeof FILL_CLASSES;
}

export function ProgressBar({ label, percent, tone = 'foreground' }: ProgressBarProps) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      className="h-1.5 overflow-hidden rounded-full bg-border"
    >
      <View className={`h-full rounded-full ${FILL_CLASSES[tone]}`} style={{ width: `${percent}%` }} />
    </View>
  );
}
