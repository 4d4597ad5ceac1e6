import type { ReactNode } from 'react';

import type { Item } from '@/domain/item';
import { defineStyles, useStyles } from '@/shared/theme/useStyles';
import { CategoryIcon } from '@/shared/ui/CategoryIcon';
import { Photo } from '@/shared/ui/Photo';

import { usePhotoSource } from '../hooks/usePhotoSource';

interface ItemThumbnailProps {
  item: Item;
}

export function ItemThumbnail({ item }: ItemThumbnailProps): ReactNode {
  const styles = useStyles(createStyles);
  const { uri, handleError } = usePhotoSource(item.photoUri);

  if (uri === null) {
    return <CategoryIcon category={item.category} />;
  }
  return <Photo testID="item-thumbnail" uri={uri} onError={handleError} style={styles.thumbnail} />;
}

const createStyles = defineStyles(({ colors, radii, sizes }) => ({
  thumbnail: {
    width: sizes.thumbnail,
    height: sizes.thumbnail,
    borderRadius: radii.thumbnail,
    backgroundColor: colors.surfaceVariant,
  },
}));
