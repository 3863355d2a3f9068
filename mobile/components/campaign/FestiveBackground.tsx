import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { useTheme } from '@/hooks/app/useTheme';

/** Fills its parent with the red gradient of campaigns. It is horizontal, so stacked parents join without a seam. */
export function FestiveBackground() {
  const { colors } = useTheme();
  return (
    <LinearGradient
      colors={[colors.festive, colors['festive-bright']]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 0 }}
      style={StyleSheet.absoluteFill}
    />
  );
}
