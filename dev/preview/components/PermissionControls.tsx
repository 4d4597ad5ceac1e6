import { type ReactElement, useId, useSyncExternalStore } from 'react';

import type { ContactPermissionStatus } from '@/services/contactSource';
import type { ContactPermissionAnswer } from '@dev/fakes/fakeContactSource';
import type { FakePermission } from '@dev/fakes/fakePermission';
import type { PreviewServices } from '@dev/preview/services/createPreviewServices';

const STATUS_LABELS: Record<ContactPermissionStatus, string> = {
  undetermined: 'Ask',
  granted: 'Allow',
  limited: 'Limit',
  denied: 'Deny',
};

interface PermissionRowProps {
  label: string;
  permission: FakePermission<ContactPermissionAnswer>;
  statuses?: ContactPermissionStatus[];
  onChange: () => void;
}

function PermissionRow({
  label,
  permission,
  statuses = ['undetermined', 'granted', 'denied'],
  onChange,
}: PermissionRowProps): ReactElement {
  const groupName = useId();
  const currentStatus = useSyncExternalStore(
    permission.onPermissionChange,
    permission.peekPermissionStatus,
  );

  function selectStatus(status: ContactPermissionStatus): void {
    permission.setPermissionStatus(status);
    onChange();
  }

  return (
    <div className="control-row" role="radiogroup" aria-label={label}>
      {label}
      <div className="segmented-control">
        {statuses.map((status) => (
          <label key={status}>
            <input
              type="radio"
              name={groupName}
              checked={status === currentStatus}
              onChange={() => selectStatus(status)}
            />
            {STATUS_LABELS[status]}
          </label>
        ))}
      </div>
    </div>
  );
}

export function PermissionControls({ services }: { services: PreviewServices }): ReactElement {
  // On a phone, a change in the system settings is followed by a return to the foreground.
  function handleChange(): void {
    services.appLifecycle.emitForeground();
  }

  return (
    <div>
      <PermissionRow
        label="Notifications"
        permission={services.scheduler}
        onChange={handleChange}
      />
      <PermissionRow
        label="Contacts"
        permission={services.contactSource}
        statuses={['undetermined', 'granted', 'limited', 'denied']}
        onChange={handleChange}
      />
      <PermissionRow label="Camera" permission={services.camera} onChange={handleChange} />
      <PermissionRow label="Photos" permission={services.photoPicker} onChange={handleChange} />
    </div>
  );
}
