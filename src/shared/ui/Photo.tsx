import { Image, type ImageProps } from 'expo-image';
import type { ReactNode } from 'react';

interface PhotoProps extends Pick<ImageProps, 'contentFit' | 'onError' | 'style' | 'testID'> {
  uri: string;
  /** The accessible name. Without it the photo is decorative. */
  label?: string;
}

export function Photo({ uri, label = '', ...imageProps }: PhotoProps): ReactNode {
  return (
    <Image
      {...imageProps}
      accessible={label !== ''}
      accessibilityLabel={label}
      source={{ uri }}
      recyclingKey={uri}
      // The default disk cache would keep a copy of a photo after its item is deleted.
      cachePolicy="memory"
    />
  );
}
