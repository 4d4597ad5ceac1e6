import { useEffect, useState } from 'react';

import type { PermissionStatus } from '@/services/permissionStatus';
import { useServices } from '@/services/useServices';

/** Requests the permission on mount, and reads it again on return from the system settings. */
export function useCameraPermission(): PermissionStatus {
  const { appLifecycle, camera } = useServices();
  const [status, setStatus] = useState<PermissionStatus>('undetermined');

  useEffect(() => {
    // A failed or unanswered request counts as denied, whose message offers the system settings.
    function updateStatus(result: Promise<PermissionStatus>): void {
      result.then(
        (newStatus) => setStatus(newStatus === 'granted' ? 'granted' : 'denied'),
        () => setStatus('denied'),
      );
    }

    updateStatus(camera.requestPermission());
    return appLifecycle.onForeground(() => updateStatus(camera.getPermissionStatus()));
  }, [appLifecycle, camera]);

  return status;
}
