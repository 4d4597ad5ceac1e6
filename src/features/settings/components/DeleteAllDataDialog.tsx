import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { foldText } from '@/domain/text';
import { Banner } from '@/shared/ui/Banner';
import { Dialog } from '@/shared/ui/overlay/Dialog';
import { useSnackbar } from '@/shared/ui/snackbar/useSnackbar';
import { TextField } from '@/shared/ui/TextField';
import { deleteAllData } from '@/store/deleteAllData';
import { useAppDispatch } from '@/store/hooks';

interface DeleteAllDataDialogProps {
  onClose: () => void;
}

export function DeleteAllDataDialog({ onClose }: DeleteAllDataDialogProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const [confirmationText, setConfirmationText] = useState('');
  const [status, setStatus] = useState<'idle' | 'deleting' | 'failed'>('idle');
  const word = t('settings.deleteAll.confirmationWord');
  const isDeleting = status === 'deleting';
  const failureMessage = t('settings.deleteAll.failed');

  async function runDeletion(): Promise<void> {
    setStatus('deleting');
    if (await dispatch(deleteAllData())) {
      showSnackbar({ message: t('settings.deleteAll.succeeded') });
      onClose();
    } else {
      setStatus('failed');
      AccessibilityInfo.announceForAccessibility(failureMessage);
    }
  }

  return (
    <Dialog
      title={t('settings.deleteAll.title')}
      message={t('settings.deleteAll.message')}
      primaryAction={{
        label: status === 'failed' ? t('common.tryAgain') : t('common.delete'),
        variant: 'danger',
        isBusy: isDeleting,
        isDisabled: foldText(confirmationText) !== foldText(word),
        onPress: () => void runDeletion(),
      }}
      secondaryAction={{ label: t('common.cancel'), isDisabled: isDeleting, onPress: onClose }}
      onDismiss={isDeleting ? undefined : onClose}
    >
      <TextField
        autoFocus
        autoCapitalize="characters"
        autoCorrect={false}
        label={t('settings.deleteAll.confirmationLabel', { word })}
        value={confirmationText}
        onChangeText={setConfirmationText}
      />
      {status === 'failed' && <Banner tone="danger" message={failureMessage} />}
    </Dialog>
  );
}
