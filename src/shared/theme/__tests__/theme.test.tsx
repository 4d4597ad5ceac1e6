import { renderHook } from '@testing-library/react-native';
import { useColorScheme } from 'react-native';

import { DARK_THEME, LIGHT_THEME } from '../theme';
import { ThemeProvider } from '../ThemeProvider';
import { defineStyles, useStyles } from '../useStyles';
import { useTheme } from '../useTheme';

const createStyles = defineStyles(({ colors }) => ({ label: { color: colors.text } }));

test.each([
  ['system', 'light', 'light'],
  ['system', 'dark', 'dark'],
  ['system', 'unspecified', 'light'],
  ['light', 'dark', 'light'],
  ['dark', 'light', 'dark'],
] as const)(
  'appearance %s with system scheme %s selects the %s theme',
  (appearance, systemColorScheme, expectedColorScheme) => {
    jest.mocked(useColorScheme).mockReturnValue(systemColorScheme);

    const { result } = renderHook(useTheme, {
      wrapper: ({ children }) => <ThemeProvider appearance={appearance}>{children}</ThemeProvider>,
    });

    expect(result.current.colorScheme).toBe(expectedColorScheme);
  },
);

test('useStyles returns one style sheet to every component instance', () => {
  const first = renderHook(() => useStyles(createStyles));
  const second = renderHook(() => useStyles(createStyles));

  expect(second.result.current).toBe(first.result.current);
});

test('defineStyles builds a separate style sheet for each theme', () => {
  const labelColors = [LIGHT_THEME, DARK_THEME].map((theme) => createStyles(theme).label.color);

  expect(labelColors).toEqual(['#101C36', '#E6ECF6']);
});
