import type { ReactElement } from 'react';
import { Image } from 'react-native';

import iconSource from '../../../assets/icon.png';

export function AppIcon({ size }: { size: number }): ReactElement {
  return (
    <Image
      source={iconSource}
      alt=""
      style={{ width: size, height: size, borderRadius: size / 4 }}
    />
  );
}
