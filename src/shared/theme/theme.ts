import {
  type Colors,
  DARK_COLORS,
  DARK_TINTS,
  LIGHT_COLORS,
  LIGHT_TINTS,
  type Tints,
} from './colors';
import { BORDER_WIDTHS, ICON_SIZES, OPACITIES, RADII, SIZES, SPACING } from './metrics';
import { TYPOGRAPHY } from './typography';

const SHARED_TOKENS = {
  spacing: SPACING,
  radii: RADII,
  sizes: SIZES,
  iconSizes: ICON_SIZES,
  borderWidths: BORDER_WIDTHS,
  opacities: OPACITIES,
  typography: TYPOGRAPHY,
};

export type Theme = typeof SHARED_TOKENS & {
  colorScheme: 'light' | 'dark';
  colors: Colors;
  tints: Tints;
  /** Values for the `boxShadow` style. */
  shadows: { card: string; floating: string };
};

export const LIGHT_THEME: Theme = {
  ...SHARED_TOKENS,
  colorScheme: 'light',
  colors: LIGHT_COLORS,
  tints: LIGHT_TINTS,
  shadows: { card: '0 4px 14px #101C360F', floating: '0 6px 16px #101C3638' },
};

export const DARK_THEME: Theme = {
  ...SHARED_TOKENS,
  colorScheme: 'dark',
  colors: DARK_COLORS,
  tints: DARK_TINTS,
  shadows: { card: '0 4px 14px #00000029', floating: '0 6px 16px #00000066' },
};
