import { screen } from '@testing-library/react-native';

import { createFakeServices } from '@dev/fakes/createFakeServices';
import { enterText, pressButton } from '@test/interactions';
import { renderApp, type RenderedApp } from '@test/renderApp';

const TRUNCATED_JSON = '{"formatVersion":1,"data":[{"title":"Dri';

function renderWithStoredItems(storedText: string): Promise<RenderedApp> {
  const services = createFakeServices();
  services.keyValueStore.entries.set('backby.items', storedText);
  return renderApp({ services });
}

test.each([
  ['truncated JSON', "Couldn't open your records", TRUNCATED_JSON],
  ['a newer format', 'Update Backby to continue', '{"formatVersion":999}'],
])('%s shows "%s"', async (_description, expectedHeading, storedText) => {
  await renderWithStoredItems(storedText);

  expect(screen.getByRole('heading', { name: expectedHeading })).toBeVisible();
});

test('Try again says when the load fails again', async () => {
  const { user } = await renderWithStoredItems(TRUNCATED_JSON);

  await pressButton(user, 'Try again');

  expect(screen.getByText("Still couldn't open your records.")).toBeOnTheScreen();
});

test('"Share the raw data" shares the stored text unchanged', async () => {
  const { services, user } = await renderWithStoredItems(TRUNCATED_JSON);

  await pressButton(user, 'Share the raw data');

  const [sharedFile] = services.shareService.sharedFiles;
  expect(JSON.parse(new TextDecoder().decode(sharedFile?.bytes))).toEqual([
    { key: 'backby.items', value: TRUNCATED_JSON },
  ]);
});

test('a failed share is reported', async () => {
  const { services, user } = await renderWithStoredItems(TRUNCATED_JSON);
  services.shareService.failNext('shareFile');

  await pressButton(user, 'Share the raw data');

  expect(screen.getByText('Something went wrong. Try again.')).toBeOnTheScreen();
});

test('"Delete all data" opens an empty Home', async () => {
  const { user } = await renderWithStoredItems(TRUNCATED_JSON);
  await pressButton(user, 'Delete all data');
  await enterText('Type DELETE to confirm', 'DELETE');

  await pressButton(user, 'Delete');

  expect(screen.getByRole('heading', { name: 'Nothing tracked yet' })).toBeVisible();
});
