import Ionicons from '@expo/vector-icons/Ionicons';
import { type ReactElement, useSyncExternalStore } from 'react';

import { toTimeText } from '@dev/fakes/datePickerValue';
import type { PreviewClock } from '@dev/preview/services/previewClock';

/** expo-status-bar does nothing in a browser, so the bars detect the black screens themselves. */
function hasBlackBackground(): boolean {
  const { left, top, width } = document.body.getBoundingClientRect();
  return document
    .elementsFromPoint(left + width / 2, top + 1)
    .some((element) => getComputedStyle(element).backgroundColor === 'rgb(0, 0, 0)');
}

export function SystemBars({ clock }: { clock: PreviewClock }): ReactElement {
  const timeText = useSyncExternalStore(clock.onTick, () => toTimeText(clock.getNow()));
  const isOverBlack = useSyncExternalStore(clock.onTick, hasBlackBackground);

  return (
    <div
      className="system-bars"
      aria-hidden
      style={{ colorScheme: isOverBlack ? 'dark' : 'inherit' }}
    >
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
