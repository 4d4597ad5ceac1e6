import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Person } from '@/domain/person';
import { formatPersonName } from '@/domain/personName';

import { usePersonTotals } from '../hooks/usePersonItems';

import { PickerRow } from './PickerRow';

interface SavedPersonRowProps {
  person: Person;
  onPress: () => void;
}

export function SavedPersonRow({ person, onPress }: SavedPersonRowProps): ReactNode {
  const { t } = useTranslation();
  const { lent, borrowed } = usePersonTotals(person.id);
  const count = lent.itemCount + borrowed.itemCount;
  return (
    <PickerRow
      displayName={person.displayName}
      title={formatPersonName(person)}
      detail={count === 0 ? null : t('people.outstandingCount', { count })}
      onPress={onPress}
    />
  );
}
