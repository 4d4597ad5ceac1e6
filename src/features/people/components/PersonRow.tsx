import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DIRECTIONS } from '@/domain/item';
import type { Person } from '@/domain/person';
import { formatPersonName } from '@/domain/personName';
import { useBreakpoints } from '@/shared/theme/useBreakpoints';
import { defineStyles, useStyles } from '@/shared/theme/useStyles';
import { Avatar } from '@/shared/ui/Avatar';
import { Badge } from '@/shared/ui/Badge';
import { DIRECTION_STYLES } from '@/shared/ui/directionStyles';
import { Icon } from '@/shared/ui/Icon';
import { ListRow } from '@/shared/ui/ListRow';
import { Text } from '@/shared/ui/Text';
import { useFormatters } from '@/store/hooks';

import { usePersonTotals } from '../hooks/usePersonItems';

const MAX_BADGE_COUNT_BESIDE_NAME = 2;

interface PersonRowProps {
  person: Person;
  onPress: (personId: string) => void;
}

export const PersonRow = memo(function PersonRow({ person, onPress }: PersonRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { isCompactScreen } = useBreakpoints();
  const { formatAmount } = useFormatters();
  const totals = usePersonTotals(person.id);

  const name = formatPersonName(person);
  const counts = DIRECTIONS.filter((direction) => totals[direction].itemCount > 0).map(
    (direction) => t(`people.count.${direction}`, { count: totals[direction].itemCount }),
  );
  const summary = counts.length > 0 ? counts : [t('people.nothingOutstanding')];
  const overdueLabel =
    totals.overdueCount > 0 ? t('common.overdueCount', { count: totals.overdueCount }) : null;
  const badges = DIRECTIONS.flatMap((direction) =>
    totals[direction].amounts.map(({ amountMinor, currency }) => ({
      label: t(`people.amount.${direction}`, { amount: formatAmount(amountMinor, currency) }),
      tone: direction,
      icon: DIRECTION_STYLES[direction].icon,
    })),
  );
  const hasBadgesBelowName = isCompactScreen || badges.length > MAX_BADGE_COUNT_BESIDE_NAME;
  const accessibleName = [name, ...summary, overdueLabel, ...badges.map((badge) => badge.label)]
    .filter((part) => part !== null)
    .join(', ');

  return (
    <ListRow
      testID="person-row"
      aria-label={accessibleName}
      leading={<Avatar name={person.displayName} />}
      onPress={() => onPress(person.id)}
    >
      <View style={styles.content}>
        <View style={styles.text}>
          <Text variant="rowTitle">{name}</Text>
          <Text variant="caption" color="textMuted">
            {summary.join(' · ')}
          </Text>
          {overdueLabel !== null && (
            <Text variant="labelStrong" color="danger">
              {overdueLabel}
            </Text>
          )}
        </View>
        {badges.length > 0 && (
          <View style={hasBadgesBelowName ? styles.badgeRow : styles.badgeColumn}>
            {badges.map((badge, index) => (
              <Badge key={index} {...badge} />
            ))}
          </View>
        )}
      </View>
      {badges.length === 0 && <Icon name="chevron-forward-outline" size="sm" color="textMuted" />}
    </ListRow>
  );
});

const createStyles = defineStyles(({ spacing }) => ({
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  text: { maxWidth: '100%' },
  badgeColumn: { alignItems: 'flex-end', flexGrow: 1, gap: spacing.xs, maxWidth: '100%' },
  badgeRow: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, width: '100%' },
}));
