import { type ReactElement, useSyncExternalStore } from 'react';
import { createPortal } from 'react-dom';

import type { PreviewServices } from '@dev/preview/services/createPreviewServices';

import { ControlPanel } from './ControlPanel';
import { NotificationBanners } from './NotificationBanners';
import { ShareSheet } from './ShareSheet';
import { SystemBars } from './SystemBars';
import { SystemSettingsSheet } from './SystemSettingsSheet';

/** Must match the media query in `public/styles/frame.css`. */
const wideWindowQuery = matchMedia('(min-width: 800px) and (min-height: 500px)');

function subscribeToWindowSize(handler: () => void): () => void {
  wideWindowQuery.addEventListener('change', handler);
  return () => wideWindowQuery.removeEventListener('change', handler);
}

/** What the operating system would draw over the app and, in a wide window, the control panel. */
export function PreviewShell({ services }: { services: PreviewServices }): ReactElement {
  const isWideWindow = useSyncExternalStore(subscribeToWindowSize, () => wideWindowQuery.matches);

  return createPortal(
    <div className="preview-shell">
      <ShareSheet shareService={services.shareService} />
      <SystemSettingsSheet services={services} />
      <NotificationBanners scheduler={services.scheduler} />
      {isWideWindow && <SystemBars clock={services.clock} />}
      {isWideWindow && <ControlPanel services={services} />}
    </div>,
    document.body,
  );
}
