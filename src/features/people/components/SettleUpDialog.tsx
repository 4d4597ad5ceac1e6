import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Balance } from '@/domain/balance';
import type { Item } from '@/domain/item';
import type { Person } from '@/domain/person';
import { formatPersonName } from '@/domain/personName';
import { useServices } from '@/services/useServices';
import { Dialog } from '@/shared/ui/overlay/Dialog';
import { useSnackbar } from '@/shared/ui/snackbar/useSnackbar';
import { Text } from '@/shared/ui/Text';
import { useAppDispatch, useFormatters } from '@/store/hooks';

import { formatBulletList } from '../model/formatBulletList';
import { reopenBalance, settleBalance } from '../model/peopleThunks';

import { BalanceText } from './BalanceText';

const MAX_LISTED_ITEM_COUNT = 6;

interface SettleUpDialogProps {
  person: Person;
  balance: Balance;
  onClose: () => void;
}

export function SettleUpDialog({ person, balance, onClose }: SettleUpDialogProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { systemUi } = useServices();
  const { formatDate, formatItemTitle } = useFormatters();
  const showSnackbar = useSnackbar();
  const name = formatPersonName(person);

  function formatItem(item: Item): string {
    return t(`people.settle.item.${item.direction}`, {
      amount: formatItemTitle(item),
      date: formatDate(item.borrowedOn),
    });
  }

  function handleConfirm(): void {
    onClose();
    dispatch(settleBalance(balance));
    systemUi.playLightHaptic();
    showSnackbar({
      message: t('people.settle.done', { name }),
      action: { label: t('common.undo'), onPress: () => dispatch(reopenBalance(balance)) },
    });
  }

  return (
    <Dialog
      title={t('people.settle.title', { name })}
      primaryAction={{ label: t('people.settle.action'), onPress: handleConfirm }}
      secondaryAction={{ label: t('common.cancel'), onPress: onClose }}
      onDismiss={onClose}
    >
      <BalanceText person={person} balance={balance} />
      <Text color="textMuted">{t('people.settle.message', { count: balance.items.length })}</Text>
      <Text color="textMuted">
        {formatBulletList(balance.items, MAX_LISTED_ITEM_COUNT, formatItem)}
      </Text>
    </Dialog>
  );
}
