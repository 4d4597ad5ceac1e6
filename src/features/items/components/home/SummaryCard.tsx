import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { DIRECTIONS } from '@/domain/item';
import { defineStyles, useStyles } from '@/shared/theme/useStyles';
import { homeFilterChanged } from '@/store/homeFilterSlice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectTotals } from '@/store/selectors';

import { SummaryTile } from './SummaryTile';

export const SummaryCard = memo(function SummaryCard(): ReactNode {
  const styles = useStyles(createStyles);
  const dispatch = useAppDispatch();
  const totals = useAppSelector(selectTotals);
  // Both tiles use the same layout, so that their lines align.
  const hasMultipleCurrencies = DIRECTIONS.some(
    (direction) => totals[direction].amounts.length > 1,
  );

  return (
    <View style={styles.card}>
      {DIRECTIONS.map((direction) => (
        <SummaryTile
          key={direction}
          direction={direction}
          totals={totals[direction]}
          areAmountsBelow={hasMultipleCurrencies}
          onPress={() => dispatch(homeFilterChanged({ direction, status: 'outstanding' }))}
        />
      ))}
    </View>
  );
});

const createStyles = defineStyles(({ colors, radii, spacing }) => ({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.summary,
    backgroundColor: colors.summary,
  },
}));
