import { createContext, useContext } from 'react';

import type { LabeledAction } from '../Button';

export interface SnackbarRequest {
  message: string;
  action?: LabeledAction;
}

export interface SnackbarController {
  /** Replaces the visible snackbar, if there is one. */
  showSnackbar: (request: SnackbarRequest) => void;
  hideSnackbar: () => void;
  /** Raises the snackbar by `height` until the returned function is called. */
  addOffset: (height: number) => () => void;
}

export const SnackbarContext = createContext<SnackbarController | null>(null);

export function useSnackbarController(): SnackbarController {
  const controller = useContext(SnackbarContext);
  if (controller === null) {
    throw new Error('useSnackbarController was called outside SnackbarProvider');
  }
  return controller;
}
