import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { deviceShareService } from '../deviceShareService';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('shareText passes the text to the share sheet', async () => {
  const shareSpy = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await deviceShareService.shareText('Could I have the drill back?');

  expect(shareSpy).toHaveBeenCalledWith({ message: 'Could I have the drill back?' });
});

test('shareFile passes the URI and the MIME type to the share sheet', async () => {
  const file = { uri: 'file:///a.csv', name: 'a.csv', appendBytes: jest.fn(), close: jest.fn() };

  await deviceShareService.shareFile(file, 'text/csv');

  expect(shareAsync).toHaveBeenCalledWith('file:///a.csv', { mimeType: 'text/csv' });
});
