import { screen } from '@testing-library/react-native';

import { ThemeProvider } from '@/shared/theme/ThemeProvider';
import { pressButton, pressRadio } from '@test/interactions';
import { renderUi } from '@test/renderUi';

import { Button } from '../Button';
import { Chip } from '../Chip';
import { GroupedRow } from '../GroupedRow';
import { ProgressBar } from '../ProgressBar';
import { SearchField } from '../SearchField';
import { SegmentedControl } from '../SegmentedControl';
import { SwitchRow } from '../SwitchRow';
import { TextField } from '../TextField';

test.each([{ isBusy: true }, { isDisabled: true }])(
  'Button ignores a press with %j',
  async (props) => {
    const onPress = jest.fn();
    const { user } = renderUi(<Button label="Save" onPress={onPress} {...props} />);

    await pressButton(user, 'Save');

    expect(onPress).not.toHaveBeenCalled();
  },
);

test('a selected Chip is a checked radio button', () => {
  renderUi(<Chip label="1 week" isSelected onPress={jest.fn()} />);

  expect(screen.getByRole('radio', { name: '1 week' })).toBeChecked();
});

test('SegmentedControl reports the value of the pressed segment', async () => {
  const onSelect = jest.fn();
  const segments = [
    { value: 'all', label: 'All' },
    { value: 'lent', label: 'Lent' },
  ];
  const { user } = renderUi(
    <SegmentedControl
      label="Direction"
      segments={segments}
      selectedValue="all"
      onSelect={onSelect}
    />,
  );

  await pressRadio(user, 'Lent');

  expect(onSelect).toHaveBeenCalledWith('lent');
});

test('a press on a SwitchRow reports the opposite value', async () => {
  const onValueChange = jest.fn();
  const { user } = renderUi(<SwitchRow label="Remind again" value onValueChange={onValueChange} />);

  await user.press(screen.getByRole('switch', { name: 'Remind again', checked: true }));

  expect(onValueChange).toHaveBeenCalledWith(false);
});

test('a pressable GroupedRow exposes its value to the screen reader', () => {
  renderUi(<GroupedRow label="Currency" value="USD" onPress={jest.fn()} />);

  expect(screen.getByRole('button', { name: 'Currency' })).toHaveAccessibilityValue({
    text: 'USD',
  });
});

test('ProgressBar exposes its progress as a percentage', () => {
  renderUi(<ProgressBar label="Returned" progress={0.6} />);

  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 60 });
});

test('TextField counts an emoji as one character', () => {
  renderUi(<TextField label="Note" value="Hi 🎉" characterLimit={500} />);

  expect(screen.getByText('4/500')).toBeOnTheScreen();
});

test('TextField shows its error as an alert', () => {
  renderUi(<TextField label="Title" value="" error="Enter a title." />);

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a title.');
});

test('TextField requests the dark keyboard in the dark theme', () => {
  renderUi(
    <ThemeProvider appearance="dark">
      <TextField label="Title" value="" />
    </ThemeProvider>,
  );

  expect(screen.getByLabelText('Title')).toHaveProp('keyboardAppearance', 'dark');
});

test('Clear search empties a SearchField', async () => {
  const onChangeText = jest.fn();
  const { user } = renderUi(<SearchField label="Search" value="saw" onChangeText={onChangeText} />);

  await pressButton(user, 'Clear search');

  expect(onChangeText).toHaveBeenCalledWith('');
});
