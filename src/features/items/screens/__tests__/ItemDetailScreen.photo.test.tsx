import { fireEvent, screen } from '@testing-library/react-native';

import { runAndFlush } from '@test/asyncUpdates';
import { buildItem } from '@test/builders';
import { pressButton } from '@test/interactions';
import { restartApp, tapNotification, type RenderedApp } from '@test/renderApp';

import { deleteAndConfirm, renderItemDetail } from './detailFlows';

const item = buildItem({ photoUri: 'photos/drill.jpg' });

test('acceptance check 8: deleting an item with a photo removes its row', async () => {
  const { user } = await renderItemDetail(item);

  await deleteAndConfirm(user);

  expect(screen.getByText('Nothing tracked yet')).toBeOnTheScreen();
});

test('acceptance check 8: deleting an item with a photo deletes its file', async () => {
  const { services, user } = await renderItemDetail(item);

  await deleteAndConfirm(user);

  expect(await services.photoStore.listPhotos()).toEqual([]);
});

describe('the photo viewer', () => {
  test("shows the item's photo", async () => {
    const { user } = await renderItemDetail(item);

    await pressButton(user, 'View photo');

    expect(screen.getByLabelText('Photo of Drill')).toHaveProp('source', [
      { uri: 'file:///documents/photos/drill.jpg' },
    ]);
  });

  test('closes to Item detail', async () => {
    const { user } = await renderItemDetail(item);
    await pressButton(user, 'View photo');

    await pressButton(user, 'Close');

    expect(screen.getByRole('heading', { name: 'Drill' })).toBeOnTheScreen();
  });
});

test('a photo whose file fails to load is omitted', async () => {
  await renderItemDetail(item);

  await runAndFlush(() =>
    fireEvent(screen.getByTestId('item-photo'), 'error', { nativeEvent: { error: 'ENOENT' } }),
  );

  expect(screen.queryByRole('button', { name: 'View photo' })).not.toBeOnTheScreen();
});

describe('after the document directory moved', () => {
  async function renderAfterMove(): Promise<RenderedApp> {
    const app = await renderItemDetail(item);
    app.services.photoStore.moveDocumentDirectory('file:///moved/');
    await restartApp(app.services);
    await tapNotification(app.services, item.id);
    return app;
  }

  test('the photo loads from the new directory', async () => {
    await renderAfterMove();

    expect(screen.getByTestId('item-photo')).toHaveProp('source', [
      { uri: 'file:///moved/photos/drill.jpg' },
    ]);
  });

  test('Delete removes the photo file', async () => {
    const { services, user } = await renderAfterMove();

    await deleteAndConfirm(user);

    expect(await services.photoStore.listPhotos()).toEqual([]);
  });
});
