import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/shared/ui/Banner';

import { useNotificationPermission } from '../hooks/useNotificationPermission';

/** Renders nothing while notifications are allowed, or before their status has been read. */
export function NotificationPermissionBanner(): ReactNode {
  const { t } = useTranslation();
  const { status, changePermission } = useNotificationPermission();

  if (status === null || status === 'granted') {
    return null;
  }
  return (
    <Banner
      icon="notifications-off-outline"
      message={t(`item.notificationBanner.${status}`)}
      action={{
        label: status === 'denied' ? t('common.openSettings') : t('item.notificationBanner.allow'),
        onPress: changePermission,
      }}
    />
  );
}
