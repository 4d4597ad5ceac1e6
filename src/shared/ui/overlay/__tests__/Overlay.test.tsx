import { screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { pressBackdrop, pressButton } from '@test/interactions';
import { renderUi } from '@test/renderUi';

import { Text } from '../../Text';
import { Dialog } from '../Dialog';
import { Sheet } from '../Sheet';

function ScreenWithDialog({ isOpen }: { isOpen: boolean }) {
  return (
    <>
      <Text>Screen content</Text>
      {isOpen && <Dialog title="Backing up" />}
    </>
  );
}

test('an open overlay hides the screen from accessibility', () => {
  renderUi(<ScreenWithDialog isOpen />);

  expect(screen.queryByText('Screen content')).not.toBeOnTheScreen();
});

test('the screen is accessible again after the overlay unmounts', () => {
  renderUi(<ScreenWithDialog isOpen />);

  screen.rerender(<ScreenWithDialog isOpen={false} />);

  expect(screen.getByText('Screen content')).toBeOnTheScreen();
});

test('only the top overlay is accessible', () => {
  renderUi(
    <>
      <Dialog title="First" />
      <Dialog title="Second" />
    </>,
  );

  expect(screen.getByRole('heading')).toHaveTextContent('Second');
});

test('an open overlay shows its latest props', () => {
  renderUi(<Dialog title="Backing up" message="1 of 2" />);

  screen.rerender(<Dialog title="Backing up" message="2 of 2" />);

  expect(screen.getByText('2 of 2')).toBeOnTheScreen();
});

test('the keyboard is dismissed when an overlay opens, not when it updates', () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  renderUi(<Dialog title="Rename" />);

  screen.rerender(<Dialog title="Rename" message="Enter a name." />);

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

describe('Sheet', () => {
  function renderSheet() {
    const onDismiss = jest.fn();
    const { user } = renderUi(
      <Sheet title="Currency" onDismiss={onDismiss}>
        <Text>USD</Text>
      </Sheet>,
    );
    return { onDismiss, user };
  }

  test('Close dismisses it', async () => {
    const { onDismiss, user } = renderSheet();

    await pressButton(user, 'Close');

    expect(onDismiss).toHaveBeenCalledTimes(1);
  });

  test('a press on the backdrop dismisses it', async () => {
    const { onDismiss, user } = renderSheet();

    await pressBackdrop(user);

    expect(onDismiss).toHaveBeenCalledTimes(1);
  });
});
