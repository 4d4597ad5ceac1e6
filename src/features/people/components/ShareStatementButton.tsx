import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Item } from '@/domain/item';
import { useServices } from '@/services/useServices';
import { IconButton } from '@/shared/ui/IconButton';
import { useAsyncAction } from '@/shared/ui/useAsyncAction';
import { useFormatters } from '@/store/hooks';

import { formatStatement } from '../model/formatStatement';

interface ShareStatementButtonProps {
  personItems: Item[];
}

export function ShareStatementButton({ personItems }: ShareStatementButtonProps): ReactNode {
  const { t } = useTranslation();
  const { shareService } = useServices();
  const formatters = useFormatters();
  const runAction = useAsyncAction();

  function shareStatement(): void {
    runAction(
      () => shareService.shareText(formatStatement(personItems, formatters)),
      t('people.detail.shareFailed'),
    );
  }

  return (
    <IconButton icon="share-outline" label={t('people.detail.share')} onPress={shareStatement} />
  );
}
