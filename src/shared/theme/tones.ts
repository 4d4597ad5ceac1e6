import type { ColorName } from './colors';

export interface ColorPair {
  foreground: ColorName;
  background: ColorName;
}

/** The colours of tinted containers, such as badges and banners. */
export const TONES = {
  neutral: { foreground: 'textMuted', background: 'surfaceVariant' },
  accent: { foreground: 'accent', background: 'accentContainer' },
  lent: { foreground: 'lent', background: 'lentContainer' },
  borrowed: { foreground: 'borrowed', background: 'borrowedContainer' },
  warning: { foreground: 'warning', background: 'warningContainer' },
  danger: { foreground: 'danger', background: 'dangerContainer' },
} satisfies Record<string, ColorPair>;

export type Tone = keyof typeof TONES;

/** The colours of solid controls, such as buttons and selected segments. */
export const FILLS = {
  surface: { foreground: 'text', background: 'surface' },
  primary: { foreground: 'onAccent', background: 'accent' },
  borrowed: { foreground: 'onBorrowed', background: 'borrowed' },
  danger: { foreground: 'onDanger', background: 'danger' },
} satisfies Record<string, ColorPair>;

export type Fill = keyof typeof FILLS;
