import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NotificationPermissionBanner } from '@/features/items/components/NotificationPermissionBanner';
import { Header } from '@/shared/ui/Header';
import { Screen } from '@/shared/ui/Screen';
import { ScreenScrollView } from '@/shared/ui/ScreenScrollView';
import { useAppSelector } from '@/store/hooks';
import { selectNotificationPermission } from '@/store/reminders/reminderSelectors';

import { AboutSettings } from '../components/AboutSettings';
import { DataSettings } from '../components/DataSettings';
import { GeneralSettings } from '../components/GeneralSettings';
import { ReminderSettings } from '../components/ReminderSettings';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const permissionStatus = useAppSelector(selectNotificationPermission);

  return (
    <Screen>
      <Header title={t('ui.tabs.settings')} />
      <ScreenScrollView>
        {permissionStatus === 'denied' && <NotificationPermissionBanner />}
        <ReminderSettings />
        <GeneralSettings />
        <DataSettings />
        <AboutSettings />
      </ScreenScrollView>
    </Screen>
  );
}
