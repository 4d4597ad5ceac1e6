import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, TextStyle } from 'react-native';

import { getDebtor, type Balance } from '@/domain/balance';
import type { Person } from '@/domain/person';
import { countCodePoints } from '@/domain/text';
import { Text } from '@/shared/ui/Text';
import { useFormatters } from '@/store/hooks';

// The sentence is repeated for each currency, so a longer name gives way to a pronoun.
const MAX_INLINE_NAME_LENGTH = 20;

interface BalanceTextProps {
  person: Person;
  balance: Balance;
  style?: StyleProp<TextStyle>;
}

/** States the net of `balance` in words. */
export function BalanceText({ person, balance, style }: BalanceTextProps): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const debtor = getDebtor(balance);
  const name = person.displayName;

  if (debtor === 'none') {
    return <Text style={style}>{t('people.balance.even', { currency: balance.currency })}</Text>;
  }
  return (
    <Text style={style}>
      {countCodePoints(name) > MAX_INLINE_NAME_LENGTH
        ? t(`people.balance.withPronoun.${debtor}`)
        : t(`people.balance.withName.${debtor}`, { name })}{' '}
      <Text variant="bodyStrong" isTabular>
        {formatAmount(Math.abs(balance.netMinor), balance.currency)}
      </Text>
    </Text>
  );
}
