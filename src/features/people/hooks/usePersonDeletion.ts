import { useTranslation } from 'react-i18next';

import type { Person } from '@/domain/person';
import { formatPersonName } from '@/domain/personName';
import { useDialog } from '@/shared/ui/overlay/useDialog';
import { useSnackbar } from '@/shared/ui/snackbar/useSnackbar';
import { personDeleted } from '@/store/datasetSlice';
import { useAppDispatch } from '@/store/hooks';

import { usePersonItems } from './usePersonItems';

/** Returns a function that confirms the deletion, or explains why items block it. */
export function usePersonDeletion(person: Person): () => Promise<void> {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showAlert, showConfirmation } = useDialog();
  const showSnackbar = useSnackbar();
  const itemCount = usePersonItems(person.id).length;
  const name = formatPersonName(person);

  return async () => {
    if (itemCount > 0) {
      await showAlert({
        title: t('people.delete.blockedTitle', { name }),
        message: t('people.delete.blockedMessage', { count: itemCount }),
      });
      return;
    }
    const result = await showConfirmation({
      title: t('people.delete.title', { name }),
      message: t('people.delete.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (result === 'confirmed') {
      dispatch(personDeleted(person.id));
      showSnackbar({ message: t('people.delete.done', { name }) });
    }
  };
}
