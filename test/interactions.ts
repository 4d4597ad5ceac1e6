import { fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { runAndFlush, type User } from './asyncUpdates';

type Name = string | RegExp;

export async function pressButton(user: User, name: Name): Promise<void> {
  await user.press(await screen.findByRole('button', { name }));
}

/** Segments, selectable chips and the options of a single-choice sheet have the radio role. */
export async function pressRadio(user: User, name: Name): Promise<void> {
  await user.press(await screen.findByRole('radio', { name }));
}

export async function pressTab(user: User, name: Name): Promise<void> {
  await user.press(screen.getByRole('tab', { name }));
}

export async function pressBackdrop(user: User): Promise<void> {
  await user.press(screen.getByTestId('overlay-backdrop', { includeHiddenElements: true }));
}

/** Has an effect on the Android preset only, so it belongs in a `*.android.test.tsx` file. */
export async function pressAndroidBack(): Promise<void> {
  await runAndFlush(() => DeviceEventEmitter.emit('hardwareBackPress'));
}

/** Enters `2027-05-10`, `18:30` or `2027-05-10 18:30` in the open picker and presses Done. */
export async function submitDatePicker(user: User, value: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText('Date picker'), value);
  await pressButton(user, 'Done');
}

/** Replaces the text of an input in one event, as a paste does. */
export async function enterText(label: string, text: string): Promise<void> {
  await runAndFlush(() => fireEvent.changeText(screen.getByLabelText(label), text));
}
