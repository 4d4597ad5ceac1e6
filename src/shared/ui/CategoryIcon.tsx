import { memo, type ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import type { Category } from '@/domain/item';
import { defineStyles, useStyles } from '@/shared/theme/useStyles';
import { useTheme } from '@/shared/theme/useTheme';

import { CATEGORY_STYLES } from './categoryStyles';
import { Icon } from './Icon';

const ICON_SIZE_BY_TILE_SIZE = { regular: 'lg', large: 'xl', extraLarge: 'xxl' } as const;

interface CategoryIconProps {
  category: Category;
  size?: keyof typeof ICON_SIZE_BY_TILE_SIZE;
  style?: StyleProp<ViewStyle>;
}

export const CategoryIcon = memo(function CategoryIcon({
  category,
  size = 'regular',
  style,
}: CategoryIconProps): ReactNode {
  const { tints } = useTheme();
  const styles = useStyles(createStyles);
  const { icon, tint } = CATEGORY_STYLES[category];

  return (
    <View style={[styles.tile, styles[size], { backgroundColor: tints[tint].background }, style]}>
      <Icon name={icon} size={ICON_SIZE_BY_TILE_SIZE[size]} tint={tint} />
    </View>
  );
});

const createStyles = defineStyles(({ radii, sizes }) => ({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.thumbnail },
  regular: { width: sizes.thumbnail, height: sizes.thumbnail },
  large: { width: sizes.thumbnailLarge, height: sizes.thumbnailLarge },
  extraLarge: { width: sizes.illustrationTile, height: sizes.illustrationTile },
}));
