import { screen } from '@testing-library/react-native';

import { pressButton } from '@test/interactions';
import { openOverlay } from '@test/renderUi';

import { useOptionSheet } from '../useOptionSheet';

const OPTIONS = [
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

function openOptionSheet(selectedValue?: string) {
  return openOverlay(useOptionSheet, (pickOption) =>
    pickOption({ title: 'Appearance', options: OPTIONS, selectedValue }),
  );
}

test('the option with selectedValue is checked', async () => {
  await openOptionSheet('dark');

  expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('Dark');
});

test.each([
  ['Light', 'light'],
  ['Close', null],
])('%s resolves pickOption to %p', async (buttonName, expectedValue) => {
  const { user, result } = await openOptionSheet();

  await pressButton(user, buttonName);

  await expect(result).resolves.toBe(expectedValue);
});
