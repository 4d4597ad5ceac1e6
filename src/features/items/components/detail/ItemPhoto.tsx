import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Item } from '@/domain/item';
import { useRootNavigation } from '@/shared/navigation/routes';
import { defineStyles, useStyles } from '@/shared/theme/useStyles';
import { Photo } from '@/shared/ui/Photo';
import { Touchable } from '@/shared/ui/Touchable';

import { usePhotoSource } from '../../hooks/usePhotoSource';

interface ItemPhotoProps {
  item: Item;
}

/** Renders nothing when the item has no photo or its file is missing. */
export function ItemPhoto({ item }: ItemPhotoProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const navigation = useRootNavigation();
  const { uri, handleError } = usePhotoSource(item.photoUri);

  if (uri === null) {
    return null;
  }
  return (
    <Touchable
      aria-label={t('itemDetail.viewPhoto')}
      onPress={() => navigation.navigate('PhotoViewer', { itemId: item.id })}
    >
      <Photo testID="item-photo" uri={uri} onError={handleError} style={styles.photo} />
    </Touchable>
  );
}

const createStyles = defineStyles(({ colors, radii }) => ({
  photo: {
    width: '100%',
    aspectRatio: 4 / 3,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceVariant,
  },
}));
