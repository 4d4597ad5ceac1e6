import { screen } from '@testing-library/react-native';

import { createFakeServices } from '@dev/fakes/createFakeServices';
import { FAKE_JPEG_BYTES } from '@dev/fakes/fakePhotoStore';
import { runAndFlush } from '@test/asyncUpdates';
import { buildItem } from '@test/builders';
import { pressButton } from '@test/interactions';
import type { RenderedApp } from '@test/renderApp';
import { suspendNextCall } from '@test/suspendNextCall';

import {
  countPhotoFiles,
  discardForm,
  pressPhotoOption,
  renderEditForm,
  renderValidForm,
  saveForm,
} from './formFlows';

describe('a library photo', () => {
  async function renderFormWithPhoto(): Promise<RenderedApp> {
    const app = await renderValidForm();
    await pressPhotoOption(app.user, 'Choose from library');
    return app;
  }

  test('is stored with the item', async () => {
    const app = await renderFormWithPhoto();

    const [item] = await saveForm(app);

    expect(await app.services.photoStore.listPhotos()).toEqual([item?.photoUri]);
  });

  test('leaves the cache after Save', async () => {
    const { services, user } = await renderFormWithPhoto();

    await pressButton(user, 'Save');

    expect(countPhotoFiles(services)).toEqual({ cached: 0, stored: 1 });
  });

  test.each([
    ['Choose from library', 1],
    ['Remove photo', 0],
  ])('is deleted after "%s"', async (optionName, cached) => {
    const { services, user } = await renderFormWithPhoto();

    await pressPhotoOption(user, optionName);

    expect(countPhotoFiles(services)).toEqual({ cached, stored: 0 });
  });

  test('is deleted when the form is abandoned', async () => {
    const { services, user } = await renderFormWithPhoto();

    await discardForm(user);

    expect(countPhotoFiles(services)).toEqual({ cached: 0, stored: 0 });
  });

  test('that cannot be stored blocks Save with a message', async () => {
    const app = await renderFormWithPhoto();
    app.services.photoStore.setDiskFull(true);

    expect(await saveForm(app)).toEqual([]);
    expect(screen.getByText("Couldn't store the photo")).toBeOnTheScreen();
  });

  test('is stored by a second Save after a failure', async () => {
    const app = await renderFormWithPhoto();
    app.services.photoStore.failNext('saveFromCache');
    await pressButton(app.user, 'Save');
    await pressButton(app.user, 'OK');

    expect(await saveForm(app)).toMatchObject([{ title: 'Drill', photoUri: expect.any(String) }]);
  });
});

describe('while a photo is being compressed', () => {
  test('Save is disabled', async () => {
    const { services, user } = await renderValidForm();
    const compression = suspendNextCall(services.photoStore, 'compressToCache');

    await pressPhotoOption(user, 'Choose from library');

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
    await runAndFlush(compression.resumeCall);
  });

  test('abandoning the form leaves no file', async () => {
    const { services, user } = await renderValidForm();
    const compression = suspendNextCall(services.photoStore, 'compressToCache');
    await pressPhotoOption(user, 'Choose from library');

    await discardForm(user);
    await runAndFlush(compression.resumeCall);

    expect(countPhotoFiles(services)).toEqual({ cached: 0, stored: 0 });
  });
});

describe('a photo that cannot be decoded', () => {
  async function pickUndecodablePhoto(): Promise<RenderedApp> {
    const app = await renderValidForm();
    app.services.photoStore.failNext('compressToCache');
    await pressPhotoOption(app.user, 'Choose from library');
    return app;
  }

  test('is reported', async () => {
    await pickUndecodablePhoto();

    expect(screen.getByText("Couldn't use that photo")).toBeOnTheScreen();
  });

  test('leaves no file', async () => {
    const { services } = await pickUndecodablePhoto();

    expect(countPhotoFiles(services)).toEqual({ cached: 0, stored: 0 });
  });

  test('keeps the rest of the form', async () => {
    const app = await pickUndecodablePhoto();

    await pressButton(app.user, 'OK');

    expect(await saveForm(app)).toMatchObject([{ title: 'Drill', photoUri: null }]);
  });
});

describe('the stored photo of an edited item', () => {
  function renderFormWithStoredPhoto(): Promise<RenderedApp> {
    const services = createFakeServices();
    services.photoStore.documentFiles.set('photos/old.jpg', FAKE_JPEG_BYTES);
    return renderEditForm(buildItem({ photoUri: 'photos/old.jpg' }), { services });
  }

  test('is kept by Save', async () => {
    const app = await renderFormWithStoredPhoto();

    expect(await saveForm(app)).toMatchObject([{ photoUri: 'photos/old.jpg' }]);
  });

  test.each(['Choose from library', 'Remove photo'])(
    'is deleted by Save after "%s"',
    async (optionName) => {
      const { services, user } = await renderFormWithStoredPhoto();
      await pressPhotoOption(user, optionName);

      await pressButton(user, 'Save');

      expect(await services.photoStore.listPhotos()).not.toContain('photos/old.jpg');
    },
  );

  test('is kept when its removal is discarded', async () => {
    const { services, user } = await renderFormWithStoredPhoto();
    await pressPhotoOption(user, 'Remove photo');

    await discardForm(user);

    expect(await services.photoStore.listPhotos()).toEqual(['photos/old.jpg']);
  });
});

describe('the library', () => {
  test('offers Open Settings when access is denied', async () => {
    const { services, user } = await renderValidForm({ permissionAnswers: { photos: 'denied' } });
    await pressPhotoOption(user, 'Choose from library');

    await pressButton(user, 'Open Settings');

    expect(services.systemSettings.getOpenCount()).toBe(1);
  });

  test('reports a failure to open', async () => {
    const { services, user } = await renderValidForm();
    services.photoPicker.failNext('pickPhoto');

    await pressPhotoOption(user, 'Choose from library');

    expect(screen.getByText("Couldn't open your photos. Try again.")).toBeOnTheScreen();
  });
});
