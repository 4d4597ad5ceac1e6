import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { pressButton } from '@test/interactions';
import { renderApp, type RenderedApp, tapNotification } from '@test/renderApp';

const COMPONENT_ERROR = new Error('announceForAccessibility failed');

/** The snackbar for a deleted item throws when it mounts. */
async function renderAfterCrash(): Promise<RenderedApp> {
  const { services, user } = await renderApp();
  jest.mocked(AccessibilityInfo.announceForAccessibility).mockImplementationOnce(() => {
    throw COMPONENT_ERROR;
  });
  // React logs each error that a boundary catches.
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  await tapNotification(services, 'deleted-item');
  consoleError.mockRestore();
  return { services, user };
}

test('a component error shows the crash screen', async () => {
  await renderAfterCrash();

  expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
});

test('a component error is reported once', async () => {
  const { services } = await renderAfterCrash();

  expect(services.crashReporter.reportedErrors).toEqual([COMPONENT_ERROR]);
});

test('Try again opens Home', async () => {
  const { user } = await renderAfterCrash();

  await pressButton(user, 'Try again');

  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
});

test('Try again keeps the in-memory state instead of reading storage', async () => {
  const { services, user } = await renderAfterCrash();
  const getItem = jest.spyOn(services.keyValueStore, 'getItem');

  await pressButton(user, 'Try again');

  expect(getItem).not.toHaveBeenCalled();
});
