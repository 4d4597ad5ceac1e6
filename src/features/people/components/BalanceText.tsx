import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, TextStyle } from 'react-native';

import { getDebtor, type Balance } from '@/domain/balance';
import type { Person } from '@/domain/person';
import { getShortName } from '@/domain/personShortName';
import { Text } from '@/shared/ui/Text';
import { useFormatters } from '@/store/hooks';

import { hasLongName } from '../model/personText';

interface BalanceTextProps {
  person: Person;
  balance: Balance;
  style?: StyleProp<TextStyle>;
}

/** States the net in words. It is repeated for each currency, so a pronoun replaces a long name. */
export function BalanceText({ person, balance, style }: BalanceTextProps): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const debtor = getDebtor(balance);
  const name = getShortName(person, [person]);

  if (debtor === 'none') {
    return <Text style={style}>{t('people.balance.even', { currency: balance.currency })}</Text>;
  }
  return (
    <Text style={style}>
      {hasLongName(person)
        ? t(`people.balance.withPronoun.${debtor}`)
        : t(`people.balance.withName.${debtor}`, { name })}{' '}
      <Text variant="bodyStrong" isTabular>
        {formatAmount(Math.abs(balance.netMinor), balance.currency)}
      </Text>
    </Text>
  );
}
