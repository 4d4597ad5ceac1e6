import type { ReactElement } from 'react';

import { resetPreview } from '@dev/preview/initializePreview';
import type { PreviewServices } from '@dev/preview/services/createPreviewServices';

import { AppIcon } from './AppIcon';
import { ClockControls } from './ClockControls';
import { PermissionControls } from './PermissionControls';

/** `body` clips its content to the phone's screen. Only the top layer is drawn outside it. */
function showInTopLayer(element: HTMLElement | null): void {
  element?.showPopover();
}

export function ControlPanel({ services }: { services: PreviewServices }): ReactElement {
  const { keyValueStore } = services;

  function setWriteFailure(isEnabled: boolean): void {
    if (isEnabled) {
      keyValueStore.failAlways('setItem');
      keyValueStore.failAlways('removeItem');
    } else {
      keyValueStore.clearFailures();
    }
  }

  return (
    <aside
      className="control-panel"
      aria-label="Preview controls"
      popover="manual"
      ref={showInTopLayer}
    >
      <header>
        <AppIcon size={44} />
        <div>
          <h2>Backby preview</h2>
          <p className="caption">The real app on a simulated phone</p>
        </div>
      </header>
      <section>
        <h3>Clock</h3>
        <ClockControls services={services} />
      </section>
      <section>
        <h3>Permissions</h3>
        <PermissionControls services={services} />
      </section>
      <section>
        <h3>Storage</h3>
        <label className="control-row">
          Fail writes
          <input
            className="switch"
            type="checkbox"
            role="switch"
            onChange={(event) => setWriteFailure(event.target.checked)}
          />
        </label>
        <div className="button-row">
          <button className="button" onClick={() => resetPreview('sample')}>
            Reset to sample
          </button>
          <button className="button" onClick={() => resetPreview('empty')}>
            Reset to empty
          </button>
        </div>
      </section>
    </aside>
  );
}
