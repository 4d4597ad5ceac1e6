import { screen } from '@testing-library/react-native';

import { pressAndroidBack } from '@test/interactions';

import { renderValidForm } from './formFlows';

test('Back on a changed form asks first', async () => {
  await renderValidForm();

  await pressAndroidBack();

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
