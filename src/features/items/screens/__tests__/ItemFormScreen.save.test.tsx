import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, ScrollView } from 'react-native';

import { MAX_ITEM_COUNT } from '@/domain/item';
import { runAndFlush } from '@test/asyncUpdates';
import { buildDataset, buildItem } from '@test/builders';
import { enterText, pressButton } from '@test/interactions';
import { readStoredDataset } from '@test/renderApp';

import { pickDate, renderAddForm, renderEditForm, renderValidForm, saveForm } from './formFlows';

describe('validation', () => {
  test('acceptance check 2: a due date before the borrowed date blocks Save', async () => {
    const app = await renderValidForm();
    await pickDate(app.user, 'Lent on', '2027-05-10');
    await pickDate(app.user, 'Pick due date', '2027-05-09');

    expect(await saveForm(app)).toEqual([]);
    expect(screen.getByRole('alert')).toHaveTextContent(
      'Due date must be on or after borrowed date.',
    );
  });

  test('an empty form shows no error before Save', async () => {
    await renderAddForm();

    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('Save reports each missing field', async () => {
    const { user } = await renderAddForm();

    await pressButton(user, 'Save');

    expect(screen.getAllByRole('alert').map((alert) => alert.props.children)).toEqual([
      'Enter a title.',
      'Choose a category.',
      'Choose a person.',
    ]);
  });

  test('a refused Save announces the first error', async () => {
    const { user } = await renderAddForm();

    await pressButton(user, 'Save');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Enter a title.');
  });

  test('a refused Save scrolls to the first error', async () => {
    const { user } = await renderValidForm();
    await enterText('Note', 'a'.repeat(501));
    fireEvent(screen.getByText('Note'), 'layout', { nativeEvent: { layout: { y: 560 } } });

    await pressButton(user, 'Save');

    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 560, animated: true });
  });

  test('an over-long paste is reported with its length', async () => {
    await renderAddForm();

    await enterText('Title', '🔧'.repeat(95));

    expect(screen.getByRole('alert')).toHaveTextContent(
      'The title can be at most 80 characters. This one has 95.',
    );
  });
});

describe('saving', () => {
  test('Save returns to Home with the new row', async () => {
    const { user } = await renderValidForm();

    await pressButton(user, 'Save');

    expect(screen.getByTestId('item-row')).toHaveTextContent(/Drill/);
  });

  test('Save plays a haptic', async () => {
    const { services, user } = await renderValidForm();

    await pressButton(user, 'Save');

    expect(services.systemUi.state.hapticCount).toBe(1);
  });

  test('two taps on Save store one item', async () => {
    const { services } = await renderValidForm();
    const saveButton = screen.getByRole('button', { name: 'Save' });

    await runAndFlush(() => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });

    expect((await readStoredDataset(services)).items).toHaveLength(1);
  });
});

describe('with 20,000 items', () => {
  const dataset = buildDataset({
    items: Array.from({ length: MAX_ITEM_COUNT }, (_value, index) =>
      buildItem({ id: `item-${index}` }),
    ),
  });

  test('a new item is refused', async () => {
    const { user } = await renderValidForm({ dataset });

    await pressButton(user, 'Save');

    expect(screen.getByText('Backby is full')).toBeOnTheScreen();
  });

  test('an edit is saved', async () => {
    const { user } = await renderEditForm(buildItem(), { dataset });
    await enterText('Title', 'Saw');

    await pressButton(user, 'Save');

    expect(screen.getByText('Saved Saw')).toBeOnTheScreen();
  });
});

describe('leaving', () => {
  test('an unchanged form closes without a question', async () => {
    const { user } = await renderAddForm();

    await pressButton(user, 'Close');

    expect(screen.getByText('Nothing tracked yet')).toBeOnTheScreen();
  });

  test('"Keep editing" keeps the typed text', async () => {
    const { user } = await renderValidForm();

    await pressButton(user, 'Close');
    await pressButton(user, 'Keep editing');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Drill');
  });

  test('"Discard" closes the form without saving', async () => {
    const { user } = await renderValidForm();

    await pressButton(user, 'Close');
    await pressButton(user, 'Discard');

    expect(screen.getByText('Nothing tracked yet')).toBeOnTheScreen();
  });

  test('a native swipe back on a changed form asks first', async () => {
    await renderValidForm();
    const [nativeScreen] = screen.UNSAFE_getAllByProps({ preventNativeDismiss: true });

    await runAndFlush(() =>
      nativeScreen?.props.onNativeDismissCancelled({ nativeEvent: { dismissCount: 1 } }),
    );

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});
