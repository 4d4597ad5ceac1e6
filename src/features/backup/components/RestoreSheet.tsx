import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/shared/ui/Banner';
import { Button } from '@/shared/ui/Button';
import { Sheet } from '@/shared/ui/overlay/Sheet';
import { Text } from '@/shared/ui/Text';
import { useFormatters } from '@/store/hooks';

import type { RestoreSummary } from '../model/planRestore';

import { FileSummary, FORMAT_ICONS } from './FileSummary';
import { RestoreCounts } from './RestoreCounts';

/** `full`, `merge` and `upToDate` are previews. `saved` and `unsaved` are results. */
export type RestoreStage = 'full' | 'merge' | 'upToDate' | 'saved' | 'unsaved';

interface RestoreSheetProps {
  stage: RestoreStage;
  fileName: string;
  summary: RestoreSummary;
  onClose: (result: 'confirmed' | null) => void;
}

export function RestoreSheet({ stage, fileName, summary, onClose }: RestoreSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { backupCreatedAt, missingPhotoCount, damagedPhotoCount } = summary;
  const message = t(`backup.restore.${stage}.message`);

  const footer =
    stage === 'full' || stage === 'merge' ? (
      <Button label={t('backup.restore.action')} onPress={() => onClose('confirmed')} />
    ) : (
      <Button label={t('ui.done')} onPress={() => onClose(null)} />
    );

  return (
    <Sheet
      title={t(`backup.restore.${stage}.title`)}
      footer={footer}
      onDismiss={() => onClose(null)}
    >
      <FileSummary
        icon={stage === 'saved' ? 'checkmark-outline' : FORMAT_ICONS.zip}
        title={t('backup.restore.createdAt', {
          dateTime: formatDateTime(new Date(backupCreatedAt)),
        })}
        caption={fileName || t('backup.zip.fileType')}
      />
      <RestoreCounts summary={summary} />
      {stage === 'unsaved' ? (
        <Banner tone="danger" message={message} />
      ) : (
        <Text color="textMuted">{message}</Text>
      )}
      {missingPhotoCount > 0 && (
        <Banner
          icon="image-outline"
          message={t('backup.restore.missingPhotos', { count: missingPhotoCount })}
        />
      )}
      {damagedPhotoCount > 0 && (
        <Banner
          icon="image-outline"
          message={t('backup.restore.damagedPhotos', { count: damagedPhotoCount })}
        />
      )}
    </Sheet>
  );
}
