import { launchImageLibraryAsync } from 'expo-image-picker';

import { devicePhotoPicker } from '../devicePhotoPicker';

import { createCodedError } from './platform';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));

const launchMock = jest.mocked(launchImageLibraryAsync);

beforeEach(() => {
  launchMock.mockResolvedValue({ canceled: true, assets: null });
});

test('the picker offers only images', async () => {
  await devicePhotoPicker.pickPhoto();

  expect(launchMock).toHaveBeenLastCalledWith({ mediaTypes: ['images'] });
});

test('a picked image resolves to its cacheUri', async () => {
  const asset = { uri: 'file:///ImagePicker/a.heic', width: 4000, height: 3000 };
  launchMock.mockResolvedValue({ canceled: false, assets: [asset] });

  await expect(devicePhotoPicker.pickPhoto()).resolves.toEqual({
    status: 'picked',
    cacheUri: 'file:///ImagePicker/a.heic',
  });
});

test('a dismissed picker resolves to cancelled', async () => {
  await expect(devicePhotoPicker.pickPhoto()).resolves.toEqual({ status: 'cancelled' });
});

test.each(['ERR_USER_REJECTED_PERMISSIONS', 'ERR_MISSING_CAMERA_PERMISSION'])(
  '%s resolves to denied',
  async (code) => {
    launchMock.mockRejectedValue(createCodedError(code));

    await expect(devicePhotoPicker.pickPhoto()).resolves.toEqual({ status: 'denied' });
  },
);

test('any other error rejects', async () => {
  launchMock.mockRejectedValue(createCodedError('ERR_FAILED_TO_READ_IMAGE'));

  await expect(devicePhotoPicker.pickPhoto()).rejects.toThrow('ERR_FAILED_TO_READ_IMAGE');
});
