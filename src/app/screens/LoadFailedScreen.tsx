import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';

import { DeleteAllDataDialog } from '@/features/settings/components/DeleteAllDataDialog';
import { Button } from '@/shared/ui/Button';
import { EmptyState } from '@/shared/ui/EmptyState';
import { Screen } from '@/shared/ui/Screen';
import { useSnackbar } from '@/shared/ui/snackbar/useSnackbar';
import { useAsyncAction } from '@/shared/ui/useAsyncAction';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { loadData } from '@/store/persistence/persistenceThunks';
import { shareRawData } from '@/store/persistence/shareRawData';
import { selectLoadFailure, selectLoadStatus } from '@/store/selectors';
import type { RootState } from '@/store/storeTypes';

export function LoadFailedScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const store = useStore<RootState>();
  const runAction = useAsyncAction();
  const showSnackbar = useSnackbar();
  const loadFailure = useAppSelector(selectLoadFailure) ?? 'unreadable';
  const [isDeleteDialogOpen, setIsDeleteDialogOpen] = useState(false);

  async function retryLoad(): Promise<void> {
    await dispatch(loadData());
    if (selectLoadStatus(store.getState()) === 'failed') {
      showSnackbar({ message: t('loadFailure.retryFailed') });
    }
  }

  return (
    <Screen>
      <EmptyState
        icon="alert-circle-outline"
        title={t(`loadFailure.${loadFailure}.title`)}
        message={t(`loadFailure.${loadFailure}.message`)}
        action={{ label: t('common.tryAgain'), onPress: () => void retryLoad() }}
      >
        <Button
          variant="text"
          label={t('loadFailure.shareRawData')}
          onPress={() => runAction(() => dispatch(shareRawData()))}
        />
        <Button
          variant="dangerText"
          label={t('settings.deleteAll.action')}
          onPress={() => setIsDeleteDialogOpen(true)}
        />
      </EmptyState>
      {isDeleteDialogOpen && <DeleteAllDataDialog onClose={() => setIsDeleteDialogOpen(false)} />}
    </Screen>
  );
}
