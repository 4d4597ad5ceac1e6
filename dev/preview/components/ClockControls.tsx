import { type ReactElement, useSyncExternalStore } from 'react';

import type { PreviewServices } from '@dev/preview/services/createPreviewServices';

const dateTimeFormat = new Intl.DateTimeFormat('en-US', {
  weekday: 'short',
  month: 'short',
  day: 'numeric',
  hour: 'numeric',
  minute: '2-digit',
});

export function ClockControls({ services }: { services: PreviewServices }): ReactElement {
  const { appLifecycle, clock, scheduler } = services;
  const nowText = useSyncExternalStore(clock.onTick, () => dateTimeFormat.format(clock.getNow()));
  const nextFireAt = useSyncExternalStore(clock.onTick, getNextFireAt);

  function getNextFireAt(): Date | undefined {
    return scheduler.getScheduled()[0]?.fireAt;
  }

  function advanceTo(now: Date): void {
    clock.setNow(now);
    appLifecycle.emitForeground();
  }

  function advanceOneDay(): void {
    const tomorrow = clock.getNow();
    tomorrow.setDate(tomorrow.getDate() + 1);
    advanceTo(tomorrow);
  }

  return (
    <>
      <div>
        <p className="clock-time">{nowText}</p>
        <p className="caption">
          {nextFireAt
            ? `Next reminder: ${dateTimeFormat.format(nextFireAt)}`
            : 'No reminder is scheduled'}
        </p>
      </div>
      <button
        className="button primary"
        disabled={nextFireAt === undefined}
        onClick={() => advanceTo(getNextFireAt() ?? clock.getNow())}
      >
        Advance to the next reminder
      </button>
      <button className="button" onClick={advanceOneDay}>
        Advance a day
      </button>
    </>
  );
}
