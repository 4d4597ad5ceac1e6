import Ionicons from '@expo/vector-icons/Ionicons';
import { type ReactElement, useEffect, useState } from 'react';

import type { DisplayedNotification, FakeScheduler } from '@dev/fakes/fakeScheduler';
import { previewIdGenerator } from '@dev/preview/services/previewIdGenerator';

import { AppIcon } from './AppIcon';

const MAX_BANNER_COUNT = 3;

interface Banner extends DisplayedNotification {
  id: string;
}

/** Shows the latest delivered notifications, each until it is tapped or dismissed. */
export function NotificationBanners({
  scheduler,
}: {
  scheduler: FakeScheduler;
}): ReactElement | null {
  const [banners, setBanners] = useState<Banner[]>([]);

  useEffect(
    () =>
      scheduler.onDisplay((notification) => {
        const banner = { ...notification, id: previewIdGenerator.createId() };
        setBanners((previous) => [banner, ...previous].slice(0, MAX_BANNER_COUNT));
      }),
    [scheduler],
  );

  function dismissBanner({ id }: Banner): void {
    setBanners((previous) => previous.filter((banner) => banner.id !== id));
  }

  function openBanner(banner: Banner): void {
    dismissBanner(banner);
    if (banner.itemId !== null) {
      scheduler.tapNotification(banner.itemId);
    }
  }

  if (banners.length === 0) {
    return null;
  }
  return (
    <section className="notification-list" aria-label="Delivered notifications">
      {banners.map((banner) => (
        <div key={banner.id} className="notification">
          <button className="notification-content" onClick={() => openBanner(banner)}>
            <AppIcon size={38} />
            <span>
              <strong>{banner.title}</strong> {banner.body}
            </span>
          </button>
          <button
            className="icon-button"
            aria-label="Dismiss notification"
            onClick={() => dismissBanner(banner)}
          >
            <Ionicons name="close-outline" size={20} color="currentColor" />
          </button>
        </div>
      ))}
    </section>
  );
}
