import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CATEGORIES, type Category } from '@/domain/item';
import { chooseCategory } from '@/domain/itemDraft';
import { useBreakpoints } from '@/shared/theme/useBreakpoints';
import { defineStyles, useStyles } from '@/shared/theme/useStyles';
import { CATEGORY_STYLES } from '@/shared/ui/categoryStyles';
import { Chip, CHIP_HIT_SLOP } from '@/shared/ui/Chip';
import { FieldError } from '@/shared/ui/FieldError';
import { Icon } from '@/shared/ui/Icon';
import { useAppSelector } from '@/store/hooks';
import { selectLocale } from '@/store/selectors';

import type { UpdateDraft } from '../../hooks/useItemForm';

interface CategoryGridProps {
  selectedCategory: Category | null;
  error: string | undefined;
  updateDraft: UpdateDraft;
}

export const CategoryGrid = memo(function CategoryGrid({
  selectedCategory,
  error,
  updateDraft,
}: CategoryGridProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const separators = useAppSelector(selectLocale);
  const { isCompactScreen } = useBreakpoints();
  // Where space is short, the tiles lose their icons before the grid loses a column.
  const hasIcons = !isCompactScreen;

  return (
    <View style={styles.field}>
      <View role="radiogroup" aria-label={t('itemForm.category')} style={styles.grid}>
        {CATEGORIES.map((category) => {
          const { icon, tint } = CATEGORY_STYLES[category];
          return (
            <View key={category} style={styles.cell}>
              <Chip
                shape="tile"
                label={t(`common.category.${category}`)}
                leading={hasIcons ? <Icon name={icon} size="sm" tint={tint} /> : undefined}
                isSelected={category === selectedCategory}
                onPress={() => updateDraft((draft) => chooseCategory(draft, category, separators))}
                style={[styles.tile, !hasIcons && styles.tileWithoutIcon]}
              />
            </View>
          );
        })}
      </View>
      <FieldError message={error} />
    </View>
  );
});

const createStyles = defineStyles(({ spacing }) => ({
  field: { gap: spacing.xs },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CHIP_HIT_SLOP },
  // A label that needs more than a third of the width moves the next tile to a new row.
  cell: { flexGrow: 1, minWidth: '33.3%', padding: CHIP_HIT_SLOP },
  tile: { gap: spacing.xs, paddingEnd: 0 },
  tileWithoutIcon: { justifyContent: 'center', paddingStart: spacing.xs, paddingEnd: spacing.xs },
}));
