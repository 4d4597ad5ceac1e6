export const SPACING = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, gutter: 16 };

export const RADII = { input: 12, thumbnail: 14, button: 16, card: 20, summary: 24, pill: 999 };

export const BORDER_WIDTHS = { thin: 1, medium: 1.5, focus: 2, thick: 3 };

export const ICON_SIZES = { xs: 14, sm: 18, md: 20, lg: 24, xl: 32, xxl: 44 };

/** Controls use these as minimum heights, so that they grow with the system text size. */
export const SIZES = {
  touchTarget: 44,
  row: 74,
  compactRow: 62,
  groupedRow: 50,
  button: 52,
  input: 50,
  multilineInput: 88,
  chip: 40,
  badge: 22,
  addButton: 60,
  swipeAction: 120,
  actionTile: 64,
  summaryTile: 130,
  directionButton: 150,
  shutterButton: 72,
  thumbnail: 48,
  thumbnailLarge: 64,
  avatarSmall: 28,
  illustration: 140,
  illustrationSmall: 96,
  illustrationTile: 82,
  progressBar: 8,
  tabIndicator: 5,
  switchTrack: 40,
  switchThumb: 22,
  messageMaxWidth: 300,
  dialogMaxWidth: 344,
  sheetMaxWidth: 560,
};

/** Upper limits for the window's width divided by the system font scale. */
export const BREAKPOINTS = { compactScreen: 360, largeText: 220 };

export const OPACITIES = { pressed: 0.7, disabled: 0.45 };

/** Animation durations in milliseconds. */
export const DURATIONS = { enter: 200, exit: 120 };
