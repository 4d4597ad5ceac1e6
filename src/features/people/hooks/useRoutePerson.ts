import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import type { Person } from '@/domain/person';
import { useRootNavigation } from '@/shared/navigation/routes';
import { useAppSelector } from '@/store/hooks';
import { selectPersonById } from '@/store/selectors';

/**
 * Returns the person whom a stack screen shows. Once that person is deleted or merged, the screen
 * closes as soon as it is focused, and the last value fills it during the closing transition.
 */
export function useRoutePerson(personId: string): Person {
  const navigation = useRootNavigation();
  const isFocused = useIsFocused();
  const person = useAppSelector((state) => selectPersonById(state, personId));
  const [lastPerson, setLastPerson] = useState(person);
  if (person !== undefined && person !== lastPerson) {
    setLastPerson(person);
  }

  useEffect(() => {
    if (person === undefined && isFocused && navigation.isFocused()) {
      navigation.goBack();
    }
  }, [isFocused, navigation, person]);

  if (lastPerson === undefined) {
    throw new Error(`useRoutePerson: no person has the id "${personId}"`);
  }
  return lastPerson;
}
