import path from 'node:path';
import type { Config } from 'tailwindcss';
import { THEME_COLORS } from './constants/theme';

const colors = Object.fromEntries(Object.keys(THEME_COLORS.light).map((token) => [token, `var(--color-${token})`]));

export default {
  content: [path.join(__dirname, '{app,components}/**/*.tsx')],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    extend: {
      colors,
      fontFamily: {
        geist: ['Geist_400Regular', 'sans-serif'],
        'geist-medium': ['Geist_500Medium', 'sans-serif'],
        'geist-semibold': ['Geist_600SemiBold', 'sans-serif'],
        'geist-bold': ['Geist_700Bold', 'sans-serif'],
        fraunces: ['Fraunces_400Regular_Italic', 'sans-serif'],
      },
    },
  },
} satisfies Config;
