import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from './Dialog';
import { useOverlay } from './useOverlay';

/** `declined` is the secondary button. `dismissed` is the backdrop, Back or a notification tap. */
type ConfirmationResult = 'confirmed' | 'declined' | 'dismissed';

interface AlertRequest {
  title: string;
  message?: string;
}

interface ConfirmationRequest extends AlertRequest {
  confirmLabel: string;
  /** Defaults to "Cancel". */
  declineLabel?: string;
  isDestructive?: boolean;
}

interface DialogFunctions {
  showConfirmation: (request: ConfirmationRequest) => Promise<ConfirmationResult>;
  /** Shows one OK button and resolves when the dialog closes. */
  showAlert: (request: AlertRequest) => Promise<void>;
}

export function useDialog(): DialogFunctions {
  const { t } = useTranslation();
  const showOverlay = useOverlay();

  return useMemo(
    () => ({
      async showConfirmation({ title, message, confirmLabel, declineLabel, isDestructive }) {
        const result = await showOverlay<ConfirmationResult>((close) => (
          <Dialog
            title={title}
            message={message}
            primaryAction={{
              label: confirmLabel,
              variant: isDestructive ? 'danger' : 'primary',
              onPress: () => close('confirmed'),
            }}
            secondaryAction={{
              label: declineLabel ?? t('common.cancel'),
              onPress: () => close('declined'),
            }}
            onDismiss={() => close(null)}
          />
        ));
        return result ?? 'dismissed';
      },
      async showAlert(request) {
        await showOverlay((close) => (
          <Dialog
            {...request}
            primaryAction={{ label: t('ui.ok'), onPress: () => close(null) }}
            onDismiss={() => close(null)}
          />
        ));
      },
    }),
    [showOverlay, t],
  );
}
