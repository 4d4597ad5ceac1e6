import { parsePreviewParameters } from '../previewParameters';

test.each([
  ['', { locale: 'en-US', currency: 'USD', notifications: 'granted' }],
  ['?data=empty', { data: 'empty' }],
  ['?data=1000&seed=7', { data: 1000, seed: 7 }],
  ['?fontScale=1.5', { fontScale: 1.5 }],
  ['?currency=eur', { currency: 'EUR' }],
])('parsePreviewParameters reads "%s"', (queryString, expected) => {
  expect(parsePreviewParameters(queryString)).toMatchObject(expected);
});

test.each([
  ['data', 'many'],
  ['data', '20001'],
  ['fontScale', '0'],
  ['locale', 'de_DE'],
  ['now', 'tomorrow'],
  ['camera', 'limited'],
])('parsePreviewParameters names the invalid parameter in %s=%s', (name, value) => {
  expect(() => parsePreviewParameters(`?${name}=${value}`)).toThrow(`at ${name}`);
});
