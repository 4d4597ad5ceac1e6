import { type SnackbarController, useSnackbarController } from './snackbarContext';

/** Returns the stable `showSnackbar` function. The snackbar outlives the calling screen. */
export function useSnackbar(): SnackbarController['showSnackbar'] {
  return useSnackbarController().showSnackbar;
}
