import type {ViewStyle} from 'react-native';
import {BASE_COLORS, STATE_COLORS} from './colors';
import type {BaseColors, StateColors} from './colors';

const LARGE_TEXT_FONT_SCALE = 1.3;
const HIGH_CONTRAST_OUTLINE_WIDTH = 2;

export interface ThemeOptions {
  isDark: boolean;
  isHighContrast: boolean;
  /** Selects the colour-blind palette and its shape markers. */
  isColorBlind: boolean;
  /** The system's text size multiplier. */
  fontScale: number;
}

export type ColorName = keyof Theme['colors'];

export interface Theme extends ThemeOptions {
  colors: BaseColors & StateColors;
  /** True when side-by-side text should stack instead. */
  isLargeText: boolean;
  /** Spread into the style of every surface: a border in high contrast, else nothing. */
  outline: ViewStyle;
}

export function createTheme(options: ThemeOptions): Theme {
  const scheme = options.isDark ? 'dark' : 'light';
  const contrast = options.isHighContrast ? 'high' : 'normal';
  const palette = options.isColorBlind ? 'colorBlind' : 'standard';
  const colors = {
    ...BASE_COLORS[scheme][contrast],
    ...STATE_COLORS[scheme][palette][contrast],
  };
  return {
    ...options,
    colors,
    isLargeText: options.fontScale > LARGE_TEXT_FONT_SCALE,
    outline: options.isHighContrast
      ? {borderWidth: HIGH_CONTRAST_OUTLINE_WIDTH, borderColor: colors.border}
      : {},
  };
}

/** Returns a six-digit hex colour with an opacity in 0..1 appended. */
export function applyOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return hexColor + alpha.toString(16).padStart(2, '0');
}
