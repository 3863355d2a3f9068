import type { LucideIcon } from 'lucide-react-native';
import { Switch } from 'react-native';
import { useTheme } from '@/hooks/app/useTheme';
import { Row } from './Row';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

export function SwitchRow({ value, onChange, isDisabled, ...rowProps }: SwitchRowProps) {
  const { colors } = useTheme();
  const trackColor = { true: colors.success, false: colors['foreground-muted'] };
  return (
    <Row
      {...rowProps}
      trailing={
        <Switch
          aria-label={rowProps.title}
          value={value}
          onValueChange={onChange}
          disabled={isDisabled}
          trackColor={trackColor}
          thumbColor={colors.white}
          style={{ alignSelf: 'center' }}
        />
      }
    />
  );
}
