import { screen } from '@testing-library/react-native';

import { runAndFlush } from '@test/asyncUpdates';
import { renderUiHook } from '@test/renderUi';

import { useAsyncAction } from '../useAsyncAction';

test.each([
  [undefined, 'Something went wrong. Try again.'],
  ["Couldn't share.", "Couldn't share."],
])('a rejection with failureMessage %p shows %p', async (failureMessage, expectedMessage) => {
  const { result: runAction } = renderUiHook(useAsyncAction);

  await runAndFlush(() => runAction(() => Promise.reject(new Error('failed')), failureMessage));

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('an action that resolves shows no message', async () => {
  const { result: runAction } = renderUiHook(useAsyncAction);

  await runAndFlush(() => runAction(() => Promise.resolve()));

  expect(screen.queryByText('Something went wrong. Try again.')).not.toBeOnTheScreen();
});
