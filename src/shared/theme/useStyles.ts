import { StyleSheet } from 'react-native';

import type { Theme } from './theme';
import { useTheme } from './useTheme';

type StyleFactory<Styles> = (theme: Theme) => Styles;

/** Returns a factory that runs `buildStyles` once for each theme and caches the style sheet. */
export function defineStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: StyleFactory<Styles>,
): StyleFactory<Styles> {
  const cache: Partial<Record<Theme['colorScheme'], Styles>> = {};
  return (theme) => (cache[theme.colorScheme] ??= StyleSheet.create(buildStyles(theme)));
}

/** `createStyles` is the result of a module-level `defineStyles` call. */
export function useStyles<Styles>(createStyles: StyleFactory<Styles>): Styles {
  return createStyles(useTheme());
}
