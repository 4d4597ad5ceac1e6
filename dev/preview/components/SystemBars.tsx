import Ionicons from '@expo/vector-icons/Ionicons';
import { type ReactElement, useSyncExternalStore } from 'react';

import { toTimeText } from '@dev/fakes/datePickerValue';
import type { PreviewClock } from '@dev/preview/services/previewClock';

export function SystemBars({ clock }: { clock: PreviewClock }): ReactElement {
  const timeText = useSyncExternalStore(clock.onTick, () => toTimeText(clock.getNow()));

  return (
    <div aria-hidden>
      <div className="status-bar">
        <span>{timeText}</span>
        <span className="camera-cutout" />
        <span className="status-icons">
          <Ionicons name="cellular" size={16} color="currentColor" />
          <Ionicons name="wifi" size={17} color="currentColor" />
          <Ionicons name="battery-full" size={24} color="currentColor" />
        </span>
      </div>
      <div className="home-indicator" />
    </div>
  );
}
