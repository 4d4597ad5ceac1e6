import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isManualPerson } from '@/domain/manualPerson';
import type { Person } from '@/domain/person';
import { formatPersonName } from '@/domain/personName';
import { useRootNavigation } from '@/shared/navigation/routes';
import { IconButton } from '@/shared/ui/IconButton';
import type { OptionSheetRequest } from '@/shared/ui/overlay/OptionSheet';
import { useOptionSheet } from '@/shared/ui/overlay/useOptionSheet';
import { useAsyncAction } from '@/shared/ui/useAsyncAction';
import { useAppSelector } from '@/store/hooks';
import { selectPeople } from '@/store/selectors';

import { usePersonDeletion } from '../hooks/usePersonDeletion';
import { usePersonRename } from '../hooks/usePersonRename';

type MenuOption = OptionSheetRequest<'rename' | 'link' | 'merge' | 'delete'>['options'][number];

interface PersonMenuButtonProps {
  person: Person;
}

export function PersonMenuButton({ person }: PersonMenuButtonProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const runAction = useAsyncAction();
  const pickOption = useOptionSheet();
  const requestRename = usePersonRename(person);
  const requestDeletion = usePersonDeletion(person);
  const hasOtherPeople = useAppSelector((state) => selectPeople(state).length > 1);

  function listOptions(): MenuOption[] {
    const options: MenuOption[] = [];
    if (isManualPerson(person)) {
      options.push(
        { value: 'rename', label: t('people.rename.action'), icon: 'create-outline' },
        { value: 'link', label: t('people.link.action'), icon: 'link-outline' },
      );
    }
    if (hasOtherPeople) {
      options.push({ value: 'merge', label: t('people.merge.action'), icon: 'git-merge-outline' });
    }
    options.push({
      value: 'delete',
      label: t('common.delete'),
      icon: 'trash-outline',
      color: 'danger',
    });
    return options;
  }

  async function showMenu(): Promise<void> {
    switch (await pickOption({ title: formatPersonName(person), options: listOptions() })) {
      case 'rename':
        return requestRename();
      case 'link':
        return navigation.navigate('LinkContact', { personId: person.id });
      case 'merge':
        return navigation.navigate('MergePerson', { personId: person.id });
      case 'delete':
        return requestDeletion();
      case null:
        return;
    }
  }

  return (
    <IconButton
      icon="ellipsis-horizontal-outline"
      label={t('people.detail.more')}
      onPress={() => runAction(showMenu)}
    />
  );
}
