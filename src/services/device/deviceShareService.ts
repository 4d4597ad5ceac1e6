import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { ShareService } from '@/services/shareService';

/** React Native's `Share` cannot attach a file on Android, and expo-sharing cannot share text. */
export const deviceShareService: ShareService = {
  async shareText(text) {
    await Share.share({ message: text });
  },
  shareFile: (file, mimeType) => shareAsync(file.uri, { mimeType }),
};
