import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Item } from '@/domain/item';
import { reopenItem } from '@/domain/itemStatus';
import { useServices } from '@/services/useServices';
import { Button } from '@/shared/ui/Button';
import { useSnackbar } from '@/shared/ui/snackbar/useSnackbar';
import { useAppDispatch, useFormatters } from '@/store/hooks';
import { reopenItems, updateItems } from '@/store/itemThunks';

import { useItemActions } from '../../hooks/useItemActions';

const DOUBLE_TAP_INTERVAL_MS = 500;

interface StatusButtonProps {
  item: Item;
}

/** Mark returned or Reopen. Each replaces the other, so the second tap of a double tap is ignored. */
export function StatusButton({ item }: StatusButtonProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { clock } = useServices();
  const { returnItem } = useItemActions(item);
  const { formatItemTitle } = useFormatters();
  const showSnackbar = useSnackbar();
  const lastPressTimeRef = useRef(0);
  const { id, status, returnedOn } = item;

  function reopenWithUndo(): void {
    const restoreReturn = updateItems([id], (reopenedItem) => ({
      ...reopenedItem,
      status,
      returnedOn,
    }));
    dispatch(reopenItems([id]));
    showSnackbar({
      message: t('itemDetail.reopened', { title: formatItemTitle(reopenItem(item)) }),
      action: { label: t('common.undo'), onPress: () => dispatch(restoreReturn) },
    });
  }

  function handlePress(): void {
    const pressTime = clock.getNow().getTime();
    if (Math.abs(pressTime - lastPressTimeRef.current) < DOUBLE_TAP_INTERVAL_MS) {
      return;
    }
    lastPressTimeRef.current = pressTime;
    if (status === 'outstanding') {
      returnItem();
    } else {
      reopenWithUndo();
    }
  }

  return status === 'outstanding' ? (
    <Button
      icon="checkmark-outline"
      label={t('item.markReturned')}
      onPress={handlePress}
      style={styles.button}
    />
  ) : (
    <Button
      variant="outline"
      icon="arrow-undo-outline"
      label={t('item.reopen')}
      onPress={handlePress}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
