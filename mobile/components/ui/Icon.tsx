import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import type { ColorToken } from '@/constants/theme';
import { useTheme } from '@/hooks/app/useTheme';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  tone?: ColorToken;
  isFilled?: boolean;
}

export function Icon({ icon: Glyph, size = 20, tone = 'foreground', isFilled = false }: IconProps) {
  const color = useTheme().colors[tone];
  return (
    <View aria-hidden>
      <Glyph size={size} color={color} fill={isFilled ? color : 'none'} strokeWidth={1.8} />
    </View>
  );
}
