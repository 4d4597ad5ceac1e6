import { screen } from '@testing-library/react-native';

import { createFakeServices, type FakeServices } from '@dev/fakes/createFakeServices';
import { runAndFlush } from '@test/asyncUpdates';
import { buildItem } from '@test/builders';
import { pressButton } from '@test/interactions';
import { enterForeground, type RenderedApp } from '@test/renderApp';
import { suspendNextCall } from '@test/suspendNextCall';

import { countPhotoFiles, pressPhotoOption, renderEditForm, saveForm } from './formFlows';

async function renderCamera(services: FakeServices = createFakeServices()): Promise<RenderedApp> {
  const app = await renderEditForm(buildItem(), { services });
  await pressPhotoOption(app.user, 'Take photo');
  return app;
}

test('an accepted photo is saved with the item of the form', async () => {
  const app = await renderCamera();

  await pressButton(app.user, 'Take photo');
  await pressButton(app.user, 'Use photo');

  expect(await saveForm(app)).toMatchObject([{ id: 'item-1', photoUri: expect.any(String) }]);
});

test.each([
  ['Use photo', 1],
  ['Retake', 0],
  ['Close', 0],
])('"%s" leaves %i files in the cache', async (buttonName, cached) => {
  const { services, user } = await renderCamera();
  await pressButton(user, 'Take photo');

  await pressButton(user, buttonName);

  expect(countPhotoFiles(services)).toEqual({ cached, stored: 0 });
});

test('closing during a capture leaves no file', async () => {
  const { services, user } = await renderCamera();
  const viewfinder = screen.UNSAFE_getByType(services.camera.Viewfinder);
  const capture = suspendNextCall(viewfinder.props.ref.current, 'takePicture');
  await pressButton(user, 'Take photo');

  await pressButton(user, 'Close');
  await runAndFlush(capture.resumeCall);

  expect(countPhotoFiles(services)).toEqual({ cached: 0, stored: 0 });
});

test('the Flash switch enables the flash of the viewfinder', async () => {
  const { services, user } = await renderCamera();

  await user.press(screen.getByRole('switch', { name: 'Flash' }));

  expect(screen.UNSAFE_getByType(services.camera.Viewfinder).props.isFlashEnabled).toBe(true);
});

test('the shutter is disabled until the camera is ready', async () => {
  const services = createFakeServices();
  services.camera.setMountResult('pending');

  await renderCamera(services);

  expect(screen.getByRole('button', { name: 'Take photo' })).toBeDisabled();
});

test('a failed capture is reported', async () => {
  const { services, user } = await renderCamera();
  services.camera.failNext('takePicture');

  await pressButton(user, 'Take photo');

  expect(screen.getByText("Couldn't take the photo. Try again.")).toBeOnTheScreen();
});

test('a camera that failed to start can be started again', async () => {
  const services = createFakeServices();
  services.camera.setMountResult('error');
  const { user } = await renderCamera(services);
  services.camera.setMountResult('ready');

  await pressButton(user, 'Try again');

  expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
});

describe('with permission denied', () => {
  function renderDeniedCamera(): Promise<RenderedApp> {
    return renderCamera(createFakeServices({ permissionAnswers: { camera: 'denied' } }));
  }

  test('the message offers Open Settings', async () => {
    const { services, user } = await renderDeniedCamera();

    await pressButton(user, 'Open Settings');

    expect(services.systemSettings.getOpenCount()).toBe(1);
  });

  test('the viewfinder appears once it is granted in the system settings', async () => {
    const { services } = await renderDeniedCamera();
    services.camera.setPermissionStatus('granted');

    await enterForeground(services);

    expect(screen.getByTestId('viewfinder')).toBeOnTheScreen();
  });
});
