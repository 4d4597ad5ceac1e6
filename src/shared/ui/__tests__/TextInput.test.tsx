import { fireEvent, render, screen } from '@testing-library/react-native';

import { ThemeProvider } from '@/shared/theme/ThemeProvider';

import { TextInput } from '../TextInput';

function NameInput({ value }: { value: string }) {
  return (
    <ThemeProvider appearance="light">
      <TextInput aria-label="Name" value={value} />
    </ThemeProvider>
  );
}

test('typed text is displayed before value changes', () => {
  render(<NameInput value="Sa" />);

  fireEvent.changeText(screen.getByLabelText('Name'), 'Sam');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Sam');
});

test('a new value replaces the typed text', () => {
  render(<NameInput value="Sa" />);
  fireEvent.changeText(screen.getByLabelText('Name'), 'Sam');

  screen.rerender(<NameInput value="" />);

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
});
