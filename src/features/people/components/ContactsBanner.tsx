import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { useServices } from '@/services/useServices';
import { Banner } from '@/shared/ui/Banner';
import { useAsyncAction } from '@/shared/ui/useAsyncAction';

import type { ContactsStatus } from '../hooks/useContacts';

interface ContactsBannerProps {
  status: ContactsStatus;
  deniedMessage: string;
  onReload: () => void;
  style?: StyleProp<ViewStyle>;
}

/** Explains why contacts are missing and offers the action that fixes it. */
export function ContactsBanner({
  status,
  deniedMessage,
  onReload,
  style,
}: ContactsBannerProps): ReactNode {
  const { t } = useTranslation();
  const { contactSource, systemSettings } = useServices();
  const runAction = useAsyncAction();

  function openSettings(): void {
    runAction(() => systemSettings.openAppSettings());
  }

  function shareMoreContacts(): void {
    runAction(() => contactSource.presentAccessPicker().then(onReload));
  }

  switch (status) {
    case 'denied':
      return (
        <Banner
          icon="lock-closed-outline"
          message={deniedMessage}
          action={{ label: t('common.openSettings'), onPress: openSettings }}
          style={style}
        />
      );
    case 'limited':
      return (
        <Banner
          icon="people-outline"
          message={t('personPicker.limited')}
          action={{ label: t('personPicker.shareMore'), onPress: shareMoreContacts }}
          style={style}
        />
      );
    case 'failed':
      return (
        <Banner
          tone="danger"
          message={t('personPicker.failed')}
          action={{ label: t('common.tryAgain'), onPress: onReload }}
          style={style}
        />
      );
    case 'loading':
    case 'granted':
      return null;
  }
}
