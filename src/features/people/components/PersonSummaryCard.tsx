import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { computeBalances, type Balance } from '@/domain/balance';
import { DIRECTIONS } from '@/domain/item';
import type { Person } from '@/domain/person';
import { formatPersonName } from '@/domain/personName';
import { useBreakpoints } from '@/shared/theme/useBreakpoints';
import { defineStyles, useStyles } from '@/shared/theme/useStyles';
import { Avatar } from '@/shared/ui/Avatar';
import { Button } from '@/shared/ui/Button';
import { Card } from '@/shared/ui/Card';
import { Text } from '@/shared/ui/Text';

import { usePersonItems, usePersonTotals } from '../hooks/usePersonItems';
import { formatPersonSource, hasLongName } from '../model/personText';

import { BalanceText } from './BalanceText';
import { DirectionTile } from './DirectionTile';
import { SettleUpDialog } from './SettleUpDialog';

interface PersonSummaryCardProps {
  person: Person;
}

export function PersonSummaryCard({ person }: PersonSummaryCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { isCompactScreen, isLargeText } = useBreakpoints();
  const totals = usePersonTotals(person.id);
  const balances = computeBalances(usePersonItems(person.id));
  const [balanceToSettle, setBalanceToSettle] = useState<Balance | null>(null);

  function formatSettleLabel({ currency }: Balance): string {
    return balances.length === 1
      ? t('people.settle.action')
      : t('people.settle.actionInCurrency', { currency });
  }

  return (
    <Card>
      <View style={styles.identity}>
        {!isLargeText && <Avatar name={person.displayName} size="large" />}
        <View style={styles.name}>
          <Text role="heading" variant={hasLongName(person) ? 'heading' : 'headline'}>
            {formatPersonName(person)}
          </Text>
          <Text variant="caption" color="textMuted">
            {formatPersonSource(person)}
          </Text>
        </View>
      </View>
      <View style={styles.tiles}>
        {DIRECTIONS.map((direction) => (
          <DirectionTile key={direction} direction={direction} totals={totals[direction]} />
        ))}
      </View>
      {balances.map((balance) => (
        <View key={balance.currency} style={styles.balance}>
          <BalanceText
            person={person}
            balance={balance}
            style={isCompactScreen ? styles.compactBalanceText : styles.balanceText}
          />
          <Button
            label={formatSettleLabel(balance)}
            variant="outline"
            size="small"
            onPress={() => setBalanceToSettle(balance)}
          />
        </View>
      ))}
      {balanceToSettle && (
        <SettleUpDialog
          person={person}
          balance={balanceToSettle}
          onClose={() => setBalanceToSettle(null)}
        />
      )}
    </Card>
  );
}

const createStyles = defineStyles(({ spacing }) => ({
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  name: { flex: 1, gap: spacing.xxs },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  balance: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
  },
  balanceText: { flexGrow: 1, flexBasis: '45%' },
  // The button moves to its own line before the amount has to break.
  compactBalanceText: { flexGrow: 1, flexShrink: 1 },
}));
