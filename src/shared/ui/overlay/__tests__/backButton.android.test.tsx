import { BackHandler } from 'react-native';

import { pressAndroidBack } from '@test/interactions';
import { renderUi } from '@test/renderUi';

import { Text } from '../../Text';
import { Dialog } from '../Dialog';

const handleNavigatorBack = jest.fn(() => true);

beforeAll(() => {
  BackHandler.addEventListener('hardwareBackPress', handleNavigatorBack);
});

beforeEach(() => {
  handleNavigatorBack.mockClear();
});

test('Back dismisses only the top overlay', async () => {
  const dismissedTitles: string[] = [];
  renderUi(
    <>
      <Dialog title="First" onDismiss={() => dismissedTitles.push('First')} />
      <Dialog title="Second" onDismiss={() => dismissedTitles.push('Second')} />
    </>,
  );

  await pressAndroidBack();

  expect(dismissedTitles).toEqual(['Second']);
});

test('Back does not reach the navigator while an overlay is open', async () => {
  renderUi(<Dialog title="Restoring" />);

  await pressAndroidBack();

  expect(handleNavigatorBack).not.toHaveBeenCalled();
});

test('Back reaches the navigator when no overlay is open', async () => {
  renderUi(<Text>Screen content</Text>);

  await pressAndroidBack();

  expect(handleNavigatorBack).toHaveBeenCalledTimes(1);
});
