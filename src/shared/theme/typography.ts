import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { StyleSheet } from 'react-native';

/** Imported by subpath: the package root would bundle all 18 font files. */
export const FONT_ASSETS = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold };

const REGULAR = 'Inter_400Regular';
const MEDIUM = 'Inter_500Medium';
const SEMIBOLD = 'Inter_600SemiBold';
const BOLD = 'Inter_700Bold';

export const TYPOGRAPHY = StyleSheet.create({
  title: { fontFamily: BOLD, fontSize: 26, lineHeight: 32, letterSpacing: -0.5 },
  headline: { fontFamily: BOLD, fontSize: 24, lineHeight: 30, letterSpacing: -0.4 },
  heading: { fontFamily: BOLD, fontSize: 19, lineHeight: 24, letterSpacing: -0.3 },
  input: { fontFamily: MEDIUM, fontSize: 17, lineHeight: 22 },
  rowTitle: { fontFamily: BOLD, fontSize: 16, lineHeight: 21, letterSpacing: -0.2 },
  body: { fontFamily: REGULAR, fontSize: 16, lineHeight: 22, letterSpacing: -0.2 },
  bodyStrong: { fontFamily: SEMIBOLD, fontSize: 16, lineHeight: 22 },
  control: { fontFamily: MEDIUM, fontSize: 14, lineHeight: 20 },
  controlStrong: { fontFamily: SEMIBOLD, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: REGULAR, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: MEDIUM, fontSize: 13, lineHeight: 18 },
  labelStrong: { fontFamily: SEMIBOLD, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: SEMIBOLD, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: BOLD,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
});

export type TextVariant = keyof typeof TYPOGRAPHY;

/**
 * Large styles grow less than body text, as they do in both systems' own apps. At these limits they
 * are 30 to 36 points high, and "$1,000,000.00" fits on one line of a screen 320 points wide.
 */
export const MAX_FONT_SIZE_MULTIPLIERS: Partial<Record<TextVariant, number>> = {
  title: 1.4,
  headline: 1.4,
  heading: 1.6,
};
