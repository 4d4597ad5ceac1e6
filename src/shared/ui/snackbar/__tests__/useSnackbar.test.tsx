import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { runAndFlush } from '@test/asyncUpdates';
import { pressButton } from '@test/interactions';
import { renderUiHook } from '@test/renderUi';

import type { LabeledAction } from '../../Button';
import { useDialog } from '../../overlay/useDialog';
import { useSnackbar } from '../useSnackbar';

const UNDO_ACTION = { label: 'Undo', onPress: () => undefined };

async function renderSnackbar(message: string, action?: LabeledAction) {
  const { result: showSnackbar, services, user } = renderUiHook(useSnackbar);
  await runAndFlush(() => showSnackbar({ message, action }));
  return { showSnackbar, clock: services.clock, user };
}

test('the message is announced', async () => {
  await renderSnackbar('Drill returned');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Drill returned');
});

test.each([
  { kind: 'a plain snackbar', timeoutMs: 4000, action: undefined },
  { kind: 'a snackbar with an action', timeoutMs: 8000, action: UNDO_ACTION },
])('$kind hides after $timeoutMs ms', async ({ timeoutMs, action }) => {
  const { clock } = await renderSnackbar('Saved', action);

  await runAndFlush(() => clock.advanceBy(timeoutMs));

  expect(screen.queryByText('Saved')).not.toBeOnTheScreen();
});

test('an action is available until its timeout', async () => {
  const { clock } = await renderSnackbar('Saved', UNDO_ACTION);

  await runAndFlush(() => clock.advanceBy(7999));

  expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
});

test('a repeated message restarts the timeout', async () => {
  const { clock, showSnackbar } = await renderSnackbar('Saved');
  await runAndFlush(() => clock.advanceBy(3000));

  await runAndFlush(() => showSnackbar({ message: 'Saved' }));
  await runAndFlush(() => clock.advanceBy(3000));

  expect(screen.getByText('Saved')).toBeOnTheScreen();
});

test('a press on the action hides the snackbar', async () => {
  const { user } = await renderSnackbar('Saved', UNDO_ACTION);

  await pressButton(user, 'Undo');

  expect(screen.queryByText('Saved')).not.toBeOnTheScreen();
});

test('an action can show the next snackbar', async () => {
  const { user, showSnackbar } = await renderSnackbar('Saved', {
    label: 'Undo',
    onPress: () => showSnackbar({ message: 'Undone' }),
  });

  await pressButton(user, 'Undo');

  expect(screen.getByText('Undone')).toBeOnTheScreen();
});

test('opening an overlay hides the snackbar', async () => {
  const { result } = renderUiHook(() => ({ showSnackbar: useSnackbar(), ...useDialog() }));
  await runAndFlush(() => result.showSnackbar({ message: 'Saved' }));

  await runAndFlush(() => void result.showAlert({ title: 'Restored' }));

  expect(screen.queryByText('Saved')).not.toBeOnTheScreen();
});
