import { fireEvent, screen } from '@testing-library/react-native';

import { runAndFlush, type User } from '@test/asyncUpdates';
import { enterText, pressButton, pressTab } from '@test/interactions';
import { renderApp, type RenderAppOptions, type RenderedApp } from '@test/renderApp';

export async function renderPeople(options: RenderAppOptions = {}): Promise<RenderedApp> {
  const app = await renderApp(options);
  await pressTab(app.user, 'People');
  return app;
}

export async function renderPersonDetail(
  name: string,
  options: RenderAppOptions,
): Promise<RenderedApp> {
  const app = await renderPeople(options);
  await pressButton(app.user, name);
  return app;
}

export async function renderPersonPicker(options: RenderAppOptions = {}): Promise<RenderedApp> {
  const app = await renderApp(options);
  await openPersonPicker(app.user);
  return app;
}

/** Opens the picker from a form that lacks only the person. */
export async function openPersonPicker(user: User): Promise<void> {
  await pressButton(user, /^Add( item)?$/);
  await enterText('Title', 'Drill');
  await pressButton(user, 'Choose person');
}

export async function pressMenuOption(user: User, name: string): Promise<void> {
  await pressButton(user, 'More');
  await pressButton(user, name);
}

export async function submitTypedName(text: string): Promise<void> {
  await enterText('Type a name', text);
  await runAndFlush(() => fireEvent(screen.getByLabelText('Type a name'), 'submitEditing'));
}

export function listRowNames(testId = 'person-row'): string[] {
  return screen.queryAllByTestId(testId).map((row) => row.props.accessibilityLabel);
}
