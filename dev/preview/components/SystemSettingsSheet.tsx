import { type ReactElement, useEffect, useState } from 'react';

import type { PreviewServices } from '@dev/preview/services/createPreviewServices';

import { PermissionControls } from './PermissionControls';
import { SystemSheet } from './SystemSheet';

export function SystemSettingsSheet({
  services,
}: {
  services: PreviewServices;
}): ReactElement | null {
  const [isOpen, setIsOpen] = useState(false);

  useEffect(() => services.systemSettings.onOpen(() => setIsOpen(true)), [services]);

  if (!isOpen) {
    return null;
  }
  return (
    <SystemSheet
      title="System settings"
      caption="A phone opens Backby’s page in its Settings app here."
      onClose={() => setIsOpen(false)}
    >
      <PermissionControls services={services} />
    </SystemSheet>
  );
}
