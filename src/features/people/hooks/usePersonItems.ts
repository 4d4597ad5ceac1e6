import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';

import type { Item } from '@/domain/item';
import { computeTotals, type Totals } from '@/domain/totals';
import { useAppSelector } from '@/store/hooks';
import { selectToday } from '@/store/selectors';

import { selectPersonItems } from '../model/peopleSelectors';

/** The result keeps its identity while only other people's items change. */
export function usePersonItems(personId: string): Item[] {
  return useAppSelector((state) => selectPersonItems(state, personId), shallowEqual);
}

export function usePersonTotals(personId: string): Totals {
  const items = usePersonItems(personId);
  const today = useAppSelector(selectToday);
  return useMemo(() => computeTotals(items, today), [items, today]);
}
