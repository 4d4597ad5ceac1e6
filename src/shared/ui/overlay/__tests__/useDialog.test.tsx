import { screen } from '@testing-library/react-native';

import { runAndFlush } from '@test/asyncUpdates';
import { pressBackdrop, pressButton } from '@test/interactions';
import { openOverlay, renderUiHook } from '@test/renderUi';

import { useOverlayController } from '../overlayContext';
import { useDialog } from '../useDialog';

function openConfirmation() {
  return openOverlay(useDialog, ({ showConfirmation }) =>
    showConfirmation({ title: 'Delete Drill?', confirmLabel: 'Delete' }),
  );
}

test.each([
  ['Delete', 'confirmed'],
  ['Cancel', 'declined'],
])('%s resolves a confirmation to %p', async (buttonName, expectedResult) => {
  const { user, result } = await openConfirmation();

  await pressButton(user, buttonName);

  await expect(result).resolves.toBe(expectedResult);
});

test('the backdrop resolves a confirmation to "dismissed"', async () => {
  const { user, result } = await openConfirmation();

  await pressBackdrop(user);

  await expect(result).resolves.toBe('dismissed');
});

test('OK closes an alert', async () => {
  const { user } = await openOverlay(useDialog, ({ showAlert }) =>
    showAlert({ title: 'Restored' }),
  );

  await pressButton(user, 'OK');

  expect(screen.queryByText('Restored')).not.toBeOnTheScreen();
});

test('dismissAll closes every open dialog', async () => {
  const { result } = renderUiHook(() => ({ ...useDialog(), ...useOverlayController() }));
  await runAndFlush(() => ['First', 'Second'].map((title) => result.showAlert({ title })));

  await runAndFlush(result.dismissAll);

  expect(screen.queryByRole('heading')).not.toBeOnTheScreen();
});
