import { vars } from 'nativewind';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { type ColorScheme, THEME_COLORS } from '@/constants/theme';
import { useTheme } from '@/hooks/app/useTheme';

function buildVariables(colorScheme: ColorScheme) {
  return vars(
    Object.fromEntries(Object.entries(THEME_COLORS[colorScheme]).map(([token, color]) => [`--color-${token}`, color])),
  );
}

const THEME_VARIABLES = { light: buildVariables('light'), dark: buildVariables('dark') };

/** Defines the colour tokens for its subtree. The root and each modal need one. */
export function ThemeScope({ children }: { children: ReactNode }) {
  const { colorScheme } = useTheme();
  return (
    <View className="flex-1" style={THEME_VARIABLES[colorScheme]}>
      {children}
    </View>
  );
}
