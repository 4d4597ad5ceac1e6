import { useTranslation } from 'react-i18next';

import type { Person } from '@/domain/person';
import { formatPersonName } from '@/domain/personName';
import { useRootNavigation } from '@/shared/navigation/routes';
import { useDialog } from '@/shared/ui/overlay/useDialog';
import { useSnackbar } from '@/shared/ui/snackbar/useSnackbar';
import { useAppDispatch } from '@/store/hooks';

import { mergePeople } from '../model/peopleThunks';

import { usePersonItems } from './usePersonItems';

/** Returns a function that confirms the merge of `source` into `target`, then shows `target`. */
export function usePersonMerge(source: Person): (target: Person) => Promise<void> {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useRootNavigation();
  const { showConfirmation } = useDialog();
  const showSnackbar = useSnackbar();
  const itemCount = usePersonItems(source.id).length;

  return async (target) => {
    const sourceName = formatPersonName(source);
    const targetName = formatPersonName(target);
    const result = await showConfirmation({
      title: t('people.merge.title', { targetName }),
      message: t('people.merge.message', { count: itemCount, sourceName, targetName }),
      confirmLabel: t('people.merge.confirm'),
      isDestructive: true,
    });
    if (result === 'confirmed') {
      navigation.popTo('PersonDetail', { personId: target.id });
      dispatch(mergePeople(source, target));
      showSnackbar({ message: t('people.merge.done', { name: targetName }) });
    }
  };
}
