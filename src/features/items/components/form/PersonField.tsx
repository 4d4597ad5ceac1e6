import { useFocusEffect } from '@react-navigation/native';
import { memo, useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { findSelectedPerson, type ItemDraft } from '@/domain/itemDraft';
import { formatPersonName } from '@/domain/personName';
import { getShortName } from '@/domain/personShortName';
import { useRootNavigation } from '@/shared/navigation/routes';
import { Avatar } from '@/shared/ui/Avatar';
import { Chip } from '@/shared/ui/Chip';
import { Icon } from '@/shared/ui/Icon';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { pendingPersonCleared, selectPendingPerson } from '@/store/pendingPersonSlice';
import { selectPeopleById, selectPeopleByRecency } from '@/store/selectors';

import type { UpdateDraft } from '../../hooks/useItemForm';

import { ChipField } from './ChipField';

const MAX_CHIP_COUNT = 6;

interface PersonFieldProps extends Pick<ItemDraft, 'direction' | 'personId' | 'pickedPerson'> {
  error: string | undefined;
  updateDraft: UpdateDraft;
}

export const PersonField = memo(function PersonField({
  direction,
  personId,
  pickedPerson,
  error,
  updateDraft,
}: PersonFieldProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useRootNavigation();
  const peopleById = useAppSelector(selectPeopleById);
  const recentPeople = useAppSelector(selectPeopleByRecency);
  const pendingPerson = useAppSelector(selectPendingPerson);
  const [initialPersonId] = useState(personId);

  // The stack can hold two forms, and only the focused one opened the picker.
  useFocusEffect(
    useCallback(() => {
      if (pendingPerson !== null) {
        updateDraft((draft) => ({
          ...draft,
          personId: pendingPerson.id,
          pickedPerson: pendingPerson,
        }));
        dispatch(pendingPersonCleared());
      }
    }, [dispatch, pendingPerson, updateDraft]),
  );

  const selectedPerson = findSelectedPerson({ personId, pickedPerson }, peopleById);
  // A person who was selected elsewhere comes first. A tap on a chip does not reorder the row.
  const firstPerson = findSelectedPerson(
    { personId: pickedPerson?.id ?? initialPersonId, pickedPerson },
    peopleById,
  );
  const people = firstPerson ? [...new Set([firstPerson, ...recentPeople])] : recentPeople;

  return (
    <ChipField
      label={t(`common.direction.${direction}.person`)}
      value={selectedPerson && formatPersonName(selectedPerson)}
      error={error}
    >
      <Chip
        label={t(people.length === 0 ? 'itemForm.choosePerson' : 'itemForm.choose')}
        accessibleName={t('itemForm.choosePerson')}
        leading={<Icon name="search-outline" size="sm" />}
        onPress={() => navigation.navigate('PersonPicker', { direction })}
      />
      {people.slice(0, MAX_CHIP_COUNT).map((person) => (
        <Chip
          key={person.id}
          label={getShortName(person, people)}
          leading={<Avatar name={person.displayName} size="small" />}
          isSelected={person.id === personId}
          onPress={() => updateDraft((draft) => ({ ...draft, personId: person.id }))}
        />
      ))}
    </ChipField>
  );
});
