export const LIGHT_COLORS = {
  background: '#F5F7FB',
  surface: '#FFFFFF',
  surfaceVariant: '#EDF0F6',
  divider: '#E6E9F0',
  outline: '#7F8BA3',
  text: '#101C36',
  textMuted: '#4A5A78',
  accent: '#15803D',
  onAccent: '#FFFFFF',
  accentContainer: '#EBF7EF',
  summary: '#15803D',
  summaryTile: '#116632',
  onSummary: '#FFFFFF',
  lent: '#15803D',
  lentContainer: '#EBF7EF',
  borrowed: '#2E5FBF',
  borrowedContainer: '#E9EFFC',
  onBorrowed: '#FFFFFF',
  danger: '#C4384B',
  dangerContainer: '#FDEFF1',
  onDanger: '#FFFFFF',
  warning: '#8A5704',
  warningContainer: '#FDF3DF',
  snackbar: '#101C36',
  onSnackbar: '#FFFFFF',
  snackbarAction: '#4ADE80',
  media: '#000000',
  onMedia: '#FFFFFF',
  scrim: '#0B112080',
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type Colors = Record<ColorName, string>;

export const DARK_COLORS: Colors = {
  background: '#0B1120',
  surface: '#162032',
  surfaceVariant: '#212D44',
  divider: '#26344B',
  outline: '#6B7C98',
  text: '#E6ECF6',
  textMuted: '#9DACC4',
  accent: '#4ADE80',
  onAccent: '#06240F',
  accentContainer: '#133D29',
  summary: '#14532D',
  summaryTile: '#0E3D21',
  onSummary: '#F0FDF4',
  lent: '#4ADE80',
  lentContainer: '#133D29',
  borrowed: '#7FA9F0',
  borrowedContainer: '#1C2C4A',
  onBorrowed: '#07203F',
  danger: '#F98A8A',
  dangerContainer: '#471D26',
  onDanger: '#3B0A12',
  warning: '#FBBF24',
  warningContainer: '#3D2E0C',
  snackbar: '#33425E',
  onSnackbar: '#FFFFFF',
  snackbarAction: '#4ADE80',
  media: '#000000',
  onMedia: '#FFFFFF',
  scrim: '#000000A6',
};

export const TINT_NAMES = ['rose', 'amber', 'green', 'cyan', 'blue', 'indigo', 'purple'] as const;

export type TintName = (typeof TINT_NAMES)[number];
export type Tints = Record<TintName, { foreground: string; background: string }>;

export const LIGHT_TINTS: Tints = {
  rose: { foreground: '#B0334D', background: '#FBE4E6' },
  amber: { foreground: '#96530F', background: '#FCEBDA' },
  green: { foreground: '#236B53', background: '#DEF0E8' },
  cyan: { foreground: '#22687C', background: '#DCEFF4' },
  blue: { foreground: '#3C5FA8', background: '#E0E8FA' },
  indigo: { foreground: '#5B4FA6', background: '#E6E4F7' },
  purple: { foreground: '#86428A', background: '#F2E2F2' },
};

export const DARK_TINTS: Tints = {
  rose: { foreground: '#F2A6B4', background: '#4A2730' },
  amber: { foreground: '#F0BC82', background: '#4A3520' },
  green: { foreground: '#8FD3BB', background: '#23403A' },
  cyan: { foreground: '#8ACEDF', background: '#1F3B44' },
  blue: { foreground: '#A3BBEE', background: '#25304D' },
  indigo: { foreground: '#B6AFEC', background: '#2F2B4D' },
  purple: { foreground: '#DCA8DE', background: '#412944' },
};
