import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useSnackbar } from './snackbar/useSnackbar';

type RunAction = (action: () => Promise<unknown>, failureMessage?: string) => void;

/** Returns a stable function that starts `action` and shows a snackbar when it rejects. */
export function useAsyncAction(): RunAction {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();

  return useCallback(
    (action, failureMessage) => {
      action().catch(() => {
        showSnackbar({ message: failureMessage ?? t('ui.actionFailed') });
      });
    },
    [showSnackbar, t],
  );
}
