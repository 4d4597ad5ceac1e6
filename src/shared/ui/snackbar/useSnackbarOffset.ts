import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useSnackbarController } from './snackbarContext';

/** Keeps the snackbar above a bottom control of `height` while the control's screen is focused. */
export function useSnackbarOffset(height: number): void {
  const { addOffset } = useSnackbarController();

  useFocusEffect(useCallback(() => addOffset(height), [addOffset, height]));
}
