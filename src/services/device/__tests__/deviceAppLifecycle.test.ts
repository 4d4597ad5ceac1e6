import { AppState } from 'react-native';

import { deviceAppLifecycle } from '../deviceAppLifecycle';

const addListenerMock = jest.mocked(AppState.addEventListener);

test.each([
  ['active', 1],
  ['inactive', 0],
  ['background', 0],
] as const)('after a change to %s, the call count of the handler is %i', (appState, expected) => {
  const handler = jest.fn();
  deviceAppLifecycle.onForeground(handler);

  addListenerMock.mock.lastCall?.[1](appState);

  expect(handler).toHaveBeenCalledTimes(expected);
});

test('the unsubscribe function removes the listener', () => {
  const subscription = { remove: jest.fn() };
  addListenerMock.mockReturnValueOnce(subscription);
  const unsubscribe = deviceAppLifecycle.onForeground(jest.fn());

  unsubscribe();

  expect(subscription.remove).toHaveBeenCalledTimes(1);
});
