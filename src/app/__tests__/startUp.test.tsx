import { screen } from '@testing-library/react-native';
import { useFonts } from 'expo-font';

import { createFakeServices } from '@dev/fakes/createFakeServices';
import { buildDataset, buildSettings } from '@test/builders';
import { pressButton, pressTab } from '@test/interactions';
import { renderApp, type RenderedApp } from '@test/renderApp';

async function renderAfterFailedRead(): Promise<RenderedApp> {
  const services = createFakeServices();
  services.keyValueStore.failNext('getItem');
  return renderApp({ services, dataset: buildDataset() });
}

afterEach(() => {
  jest.mocked(useFonts).mockReturnValue([true, null]);
});

test('the app opens on the Home tab', async () => {
  await renderApp();

  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
});

test.each(['People', 'Settings'])('the %s tab opens its screen', async (name) => {
  const { user } = await renderApp();

  await pressTab(user, name);

  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
});

test('the splash screen is hidden once the fonts and data have loaded', async () => {
  const { services } = await renderApp();

  expect(services.systemUi.state.isSplashScreenVisible).toBe(false);
});

test('the splash screen stays while the data is loading', async () => {
  const services = createFakeServices();
  services.keyValueStore.getItem = () => new Promise(() => undefined);

  await renderApp({ services });

  expect(services.systemUi.state.isSplashScreenVisible).toBe(true);
});

test('the splash screen stays while the fonts are loading', async () => {
  jest.mocked(useFonts).mockReturnValue([false, null]);

  const { services } = await renderApp();

  expect(services.systemUi.state.isSplashScreenVisible).toBe(true);
});

test('the app opens when the fonts fail to load', async () => {
  jest.mocked(useFonts).mockReturnValue([false, new Error('font file is unreadable')]);

  await renderApp();

  expect(screen.getByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});

test('the splash screen is hidden after a failed load', async () => {
  const { services } = await renderAfterFailedRead();

  expect(services.systemUi.state.isSplashScreenVisible).toBe(false);
});

test('Try again opens Home after a failed load', async () => {
  const { user } = await renderAfterFailedRead();

  await pressButton(user, 'Try again');

  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
});

test.each([
  ['light', '#F5F7FB'],
  ['dark', '#0B1120'],
] as const)(
  'the stored %s appearance is applied to the system UI',
  async (appearance, rootBackgroundColor) => {
    const dataset = buildDataset({ settings: buildSettings({ appearance }) });

    const { services } = await renderApp({ dataset });

    expect(services.systemUi.state).toMatchObject({ appearance, rootBackgroundColor });
  },
);
