import { useColorScheme, useWindowDimensions, StyleSheet } from 'react-native';
import type { ImageStyle, TextStyle, ViewStyle } from 'react-native';

import { dark, light, type Palette, type Tone } from './palettes';
import { typography } from './typography';

export type { Tone };

const TABLET_WIDTH = 768;
const NARROWEST_ROW = 300;

const createTheme = (scheme: 'light' | 'dark', palette: Palette) => ({
  scheme,
  ...palette,
  typography,
  space: { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 },
  radius: { control: 12, card: 16, bubble: 20, panel: 24, round: 999 },
  size: { touch: 44, control: 50, disc: 48, form: 440, readable: 720, wide: 1080 },
  shadow: {
    card: { boxShadow: `0 1px 4px ${palette.colors.shadow}` },
    raised: { boxShadow: `0 8px 28px ${palette.colors.shadow}` },
  },
});

const themes = { light: createTheme('light', light), dark: createTheme('dark', dark) };

export type Theme = typeof themes.light;
export type Gradient = keyof Theme['gradients'];
/** A colour that text and icons may take. */
export type Ink = Tone | 'text' | 'muted' | 'onSolid';

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? themes.dark : themes.light;
}

export function useInk(ink: Ink, onTint = false): string {
  const { colors, tones } = useTheme();
  if (ink === 'text' || ink === 'muted' || ink === 'onSolid') return colors[ink];
  return onTint ? tones[ink].onTint : tones[ink].ink;
}

/** Makes a hook that returns these styles in the system's colour scheme. */
export function makeStyles<const Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  build: (theme: Theme) => Styles
): () => Styles {
  const sheets: Partial<Record<Theme['scheme'], Styles>> = {};
  return function useStyles() {
    const theme = useTheme();
    return (sheets[theme.scheme] ??= StyleSheet.create(build(theme)));
  };
}

export function useIsTablet(): boolean {
  return useWindowDimensions().width >= TABLET_WIDTH;
}

/** The system's text is so large for this screen that decoration must give way to the words. */
export function useIsLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < NARROWEST_ROW;
}
