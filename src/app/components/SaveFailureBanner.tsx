import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Banner } from '@/shared/ui/Banner';
import { useAnnouncement } from '@/shared/ui/useAnnouncement';
import { useAppDispatch } from '@/store/hooks';
import { saveData } from '@/store/persistence/persistenceThunks';

export function SaveFailureBanner(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const message = t('ui.saveFailed.message');
  useAnnouncement(message);

  return (
    <Banner
      tone="danger"
      message={message}
      action={{ label: t('ui.saveFailed.retry'), onPress: () => void dispatch(saveData()) }}
      style={[styles.banner, { paddingTop: insets.top }]}
    />
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: 0 },
});
