import { screen } from '@testing-library/react-native';

import { buildItem } from '@test/builders';
import { pressAndroidBack, pressButton } from '@test/interactions';

import { enterSearchText, renderHome } from './homeFlows';

test('the Back button closes the search', async () => {
  const { user } = await renderHome([buildItem()]);
  await enterSearchText(user, 'drill');

  await pressAndroidBack();

  expect(screen.queryByLabelText('Search items')).toBeNull();
});

test.each([
  ['Item detail', 'Drill'],
  ['the status sheet', 'Status filter'],
])('the Back button returns from %s to the open search', async (_description, buttonName) => {
  const { user } = await renderHome([buildItem()]);
  await enterSearchText(user, 'drill');
  await pressButton(user, buttonName);

  await pressAndroidBack();

  expect(screen.getByLabelText('Search items')).toHaveDisplayValue('drill');
});
