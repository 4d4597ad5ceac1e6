import { screen, within } from '@testing-library/react-native';
import { GestureDetector, State, type PanGesture } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';

import type { Item } from '@/domain/item';
import { createFakeServices, type FakeServicesOptions } from '@dev/fakes/createFakeServices';
import { runAndFlush, type User } from '@test/asyncUpdates';
import { buildDataset } from '@test/builders';
import { enterText, pressButton, pressRadio } from '@test/interactions';
import { renderApp, type RenderedApp } from '@test/renderApp';

export const RIGHT_SWIPE = { translationX: 150 };
export const LEFT_SWIPE = { translationX: -150 };

/** Launches on 7 January 2027 with notifications allowed. Every item belongs to Maria Lopez. */
export function renderHome(items: Item[], options?: FakeServicesOptions): Promise<RenderedApp> {
  const services = createFakeServices(options);
  services.scheduler.setPermissionStatus('granted');
  return renderApp({ services, dataset: buildDataset({ items }) });
}

/** FlashList recycles its cells, so the order of the tree differs from the order on the screen. */
function getCellIndex(element: ReturnType<typeof screen.queryByTestId>): number {
  if (element === null) {
    throw new Error('element has no FlashList cell as an ancestor');
  }
  return element.props.index ?? getCellIndex(element.parent);
}

/** Returns the first part of each row's accessible name, from top to bottom. */
export function listRowTitles(): string[] {
  return screen
    .queryAllByTestId('item-row')
    .sort((first, second) => getCellIndex(first) - getCellIndex(second))
    .map((row) => row.props.accessibilityLabel.split(', ')[0]);
}

export async function pickStatusFilter(user: User, name: string): Promise<void> {
  await pressButton(user, 'Status filter');
  await pressRadio(user, name);
}

export async function enterSearchText(user: User, text: string): Promise<void> {
  await pressButton(user, 'Search');
  await enterText('Search items', text);
}

export async function swipeRow(
  title: string,
  { translationX, finalState = State.END }: { translationX: number; finalState?: State },
): Promise<void> {
  const detector = screen
    .UNSAFE_getAllByType(GestureDetector)
    .find((candidate) => within(candidate).queryByRole('button', { name: title }) !== null);
  if (detector === undefined) {
    throw new Error(`No swipeable row has the title "${title}"`);
  }
  await runAndFlush(() =>
    fireGestureHandler<PanGesture>(detector.props.gesture, [
      { state: State.BEGAN, translationX: 0 },
      { state: State.ACTIVE, translationX: 0 },
      { state: State.ACTIVE, translationX },
      { state: finalState, translationX },
    ]),
  );
}
