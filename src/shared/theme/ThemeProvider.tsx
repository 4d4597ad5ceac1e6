import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import type { Appearance } from '@/domain/settings';

import { DARK_THEME, LIGHT_THEME } from './theme';
import { ThemeContext } from './useTheme';

interface ThemeProviderProps {
  appearance: Appearance;
  children: ReactNode;
}

export function ThemeProvider({ appearance, children }: ThemeProviderProps): ReactNode {
  const systemColorScheme = useColorScheme();
  const colorScheme = appearance === 'system' ? systemColorScheme : appearance;
  const theme = colorScheme === 'dark' ? DARK_THEME : LIGHT_THEME;

  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
