import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { listPhotoUris } from '@/domain/item';
import { Button } from '@/shared/ui/Button';
import { Sheet } from '@/shared/ui/overlay/Sheet';
import { Text } from '@/shared/ui/Text';
import { useAppSelector } from '@/store/hooks';
import { selectItems } from '@/store/selectors';

import type { ExportDestination, ExportFormat } from '../model/exportThunks';

import { FileSummary, FORMAT_ICONS } from './FileSummary';

interface ExportSheetProps {
  format: ExportFormat;
  onClose: (destination: ExportDestination | null) => void;
}

export function ExportSheet({ format, onClose }: ExportSheetProps): ReactNode {
  const { t } = useTranslation();
  const items = useAppSelector(selectItems);
  const photoCount = format === 'zip' ? listPhotoUris(items).length : 0;
  const records = t('backup.recordCount', { count: items.length });
  const photos = t('backup.photoCount', { count: photoCount });

  return (
    <Sheet
      title={t(`backup.${format}.title`)}
      onDismiss={() => onClose(null)}
      footer={
        <>
          <Button
            icon="folder-outline"
            label={t('backup.destination.directory')}
            onPress={() => onClose('directory')}
          />
          <Button
            variant="neutral"
            icon="share-outline"
            label={t('backup.destination.share')}
            onPress={() => onClose('share')}
          />
        </>
      }
    >
      <FileSummary
        icon={FORMAT_ICONS[format]}
        title={photoCount === 0 ? records : t('backup.recordsAndPhotos', { records, photos })}
        caption={t(`backup.${format}.fileType`)}
      />
      <Text color="textMuted">{t(`backup.${format}.description`)}</Text>
    </Sheet>
  );
}
