const light = {
  background: '#F8F4ED',
  surface: '#FFFDFA',
  'surface-muted': '#F0EAE0',
  border: '#E5DDD0',
  foreground: '#1C1815',
  'foreground-muted': '#6A6157',
  accent: '#BE3419',
  'accent-muted': '#FBE9E1',
  success: '#1B6E45',
  warning: '#8A5700',
  danger: '#B3261E',
  rating: '#C97A00',
  // The tokens below are the same in both themes.
  white: '#FFFFFF',
  ink: '#000000',
  scrim: '#00000099',
  festive: '#A82410',
  'festive-bright': '#C9471B',
  gold: '#F2B13C',
  wechat: '#07A350',
  alipay: '#1668DC',
};

export type ColorToken = keyof typeof light;
export type ColorScheme = 'light' | 'dark';

/** Each token is a NativeWind colour, such as `bg-surface` or `text-accent`. */
export const THEME_COLORS: Record<ColorScheme, Record<ColorToken, string>> = {
  light,
  dark: {
    ...light,
    background: '#171412',
    surface: '#221E1B',
    'surface-muted': '#2D2824',
    border: '#38322D',
    foreground: '#F6F1E9',
    'foreground-muted': '#ADA397',
    accent: '#FF8A66',
    'accent-muted': '#3B231B',
    success: '#63C793',
    warning: '#E9B44C',
    danger: '#FF8A80',
    rating: '#F2B13C',
  },
};
