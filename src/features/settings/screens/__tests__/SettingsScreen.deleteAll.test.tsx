import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { buildItem } from '@test/builders';
import { enterText, pressButton, pressTab } from '@test/interactions';
import { readStoredDataset, type RenderedApp } from '@test/renderApp';
import { suspendNextCall } from '@test/suspendNextCall';

import { renderSettings } from './settingsFlows';

async function renderConfirmation(confirmationText = 'DELETE'): Promise<RenderedApp> {
  const app = await renderSettings({ items: [buildItem()] });
  await pressButton(app.user, 'Delete all data');
  await enterText('Type DELETE to confirm', confirmationText);
  return app;
}

test.each(['', 'DELET', 'yes'])('Delete is disabled for the text "%s"', async (text) => {
  await renderConfirmation(text);

  expect(screen.getByRole('button', { name: 'Delete' })).toBeDisabled();
});

test('the confirmation ignores case and surrounding spaces', async () => {
  await renderConfirmation(' delete ');

  expect(screen.getByRole('button', { name: 'Delete' })).toBeEnabled();
});

test('Cancel keeps the records', async () => {
  const { services, user } = await renderConfirmation();

  await pressButton(user, 'Cancel');

  expect((await readStoredDataset(services)).items).toHaveLength(1);
});

test('a reopened dialog requires the confirmation text again', async () => {
  const { user } = await renderConfirmation();
  await pressButton(user, 'Cancel');

  await pressButton(user, 'Delete all data');

  expect(screen.getByRole('button', { name: 'Delete' })).toBeDisabled();
});

test('Cancel is disabled during the deletion', async () => {
  const { services, user } = await renderConfirmation();
  suspendNextCall(services.photoStore, 'deleteAllPhotos');

  await pressButton(user, 'Delete');

  expect(screen.getByRole('button', { name: 'Cancel' })).toBeDisabled();
});

test('a successful deletion is confirmed', async () => {
  const { user } = await renderConfirmation();

  await pressButton(user, 'Delete');

  expect(screen.getByText('All data deleted.')).toBeOnTheScreen();
});

test('Home is empty after the deletion', async () => {
  const { user } = await renderConfirmation();

  await pressButton(user, 'Delete');
  await pressTab(user, 'Home');

  expect(screen.getByRole('heading', { name: 'Nothing tracked yet' })).toBeVisible();
});

test('a failed deletion is reported', async () => {
  const { services, user } = await renderConfirmation();
  services.keyValueStore.failNext('removeItem');

  await pressButton(user, 'Delete');

  expect(screen.getByText("Some of your data couldn't be deleted. Try again.")).toBeOnTheScreen();
});

test('a failed deletion is announced to screen readers', async () => {
  const { services, user } = await renderConfirmation();
  services.keyValueStore.failNext('removeItem');
  const announceMessage = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();

  await pressButton(user, 'Delete');

  expect(announceMessage).toHaveBeenCalledWith("Some of your data couldn't be deleted. Try again.");
});

test('Try again completes a failed deletion', async () => {
  const { services, user } = await renderConfirmation();
  services.keyValueStore.failNext('removeItem');
  await pressButton(user, 'Delete');

  await pressButton(user, 'Try again');

  expect([...services.keyValueStore.entries.keys()]).toEqual([]);
});
