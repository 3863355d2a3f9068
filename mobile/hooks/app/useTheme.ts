import { useColorScheme } from 'react-native';
import { type ColorScheme, THEME_COLORS } from '@/constants/theme';
import { usePreferencesStore } from '@/stores/preferencesStore';

/** For props that take a colour value. Everything else uses a token's class name. */
export function useTheme() {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = usePreferencesStore((preferences) => preferences.theme);
  const colorScheme: ColorScheme = theme === 'system' ? systemScheme : theme;
  return { colorScheme, colors: THEME_COLORS[colorScheme] };
}
