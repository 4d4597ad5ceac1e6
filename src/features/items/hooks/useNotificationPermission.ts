import type { PermissionStatus } from '@/services/permissionStatus';
import { useServices } from '@/services/useServices';
import { useAsyncAction } from '@/shared/ui/useAsyncAction';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectNotificationPermission } from '@/store/reminders/reminderSelectors';
import { requestNotificationPermissionOnce } from '@/store/reminders/reminderThunks';

interface NotificationPermission {
  /** Null until the status has been read. */
  status: PermissionStatus | null;
  /** Shows the system prompt if it was never answered, and opens the system settings otherwise. */
  changePermission: () => void;
}

export function useNotificationPermission(): NotificationPermission {
  const dispatch = useAppDispatch();
  const { scheduler } = useServices();
  const runAction = useAsyncAction();
  const status = useAppSelector(selectNotificationPermission);

  function changePermission(): void {
    runAction(() =>
      status === 'undetermined'
        ? dispatch(requestNotificationPermissionOnce())
        : scheduler.openNotificationSettings(),
    );
  }

  return { status, changePermission };
}
