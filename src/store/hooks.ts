import { useDispatch, useSelector } from 'react-redux';

import type { Formatters } from '@/shared/i18n/formatters';

import { selectFormatters } from './selectors';
import type { AppDispatch, RootState } from './storeTypes';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

export function useFormatters(): Formatters {
  return useAppSelector(selectFormatters);
}
