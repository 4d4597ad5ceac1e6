import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Item } from '@/domain/item';
import { useRootNavigation } from '@/shared/navigation/routes';
import { Button } from '@/shared/ui/Button';
import { Footer } from '@/shared/ui/Footer';
import { ScreenScrollView } from '@/shared/ui/ScreenScrollView';

import { useItemActions } from '../../hooks/useItemActions';

import { ItemActionBar } from './ItemActionBar';
import { ItemFields } from './ItemFields';
import { ItemPhoto } from './ItemPhoto';
import { ItemSummaryCard } from './ItemSummaryCard';
import { PersonLink } from './PersonLink';
import { ReminderBanner } from './ReminderBanner';
import { ReturnHistory } from './ReturnHistory';
import { StatusButton } from './StatusButton';

interface ItemDetailProps {
  item: Item;
}

export function ItemDetail({ item }: ItemDetailProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { deleteItem } = useItemActions(item);

  async function deleteAndGoBack(): Promise<void> {
    if (await deleteItem()) {
      navigation.goBack();
    }
  }

  return (
    <>
      <ScreenScrollView>
        <ItemPhoto item={item} />
        <ItemSummaryCard item={item} />
        <ItemActionBar item={item} />
        <ReminderBanner item={item} />
        <PersonLink item={item} />
        <ItemFields item={item} />
        {item.partialReturns.length > 0 && <ReturnHistory item={item} />}
        <Button
          variant="dangerText"
          icon="trash-outline"
          label={t('common.delete')}
          onPress={() => void deleteAndGoBack()}
        />
      </ScreenScrollView>
      <Footer>
        <StatusButton item={item} />
      </Footer>
    </>
  );
}
