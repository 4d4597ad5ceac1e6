import { isDevelopmentSource } from '../bundleSources';

test.each([
  '/dev/fakes/fakeScheduler.ts',
  '/test/builders.ts',
  '/src/domain/__tests__/item.test.ts',
  '/node_modules/react-native-web/dist/index.js',
  '/node_modules/expo/node_modules/react-dom/index.js',
])('isDevelopmentSource returns true for %s', (source) => {
  expect(isDevelopmentSource(source)).toBe(true);
});

test.each([
  '/index.ts',
  '/src/services/device/deviceScheduler.ts',
  '/node_modules/react-native/index.js',
  '/node_modules/react-native-webview/index.js',
])('isDevelopmentSource returns false for %s', (source) => {
  expect(isDevelopmentSource(source)).toBe(false);
});
