import { Linking } from 'react-native';

import type { SystemSettings } from '@/services/system';

export const deviceSystemSettings: SystemSettings = {
  openAppSettings: () => Linking.openSettings(),
};
