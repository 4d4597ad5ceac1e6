import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { RootScreenProps } from '@/shared/navigation/routes';
import { EmptyState } from '@/shared/ui/EmptyState';
import { Header } from '@/shared/ui/Header';
import { Screen } from '@/shared/ui/Screen';
import { useAppSelector } from '@/store/hooks';
import { selectItemById } from '@/store/selectors';

import { ItemDetail } from '../components/detail/ItemDetail';

export function ItemDetailScreen({ navigation, route }: RootScreenProps<'ItemDetail'>): ReactNode {
  const { t } = useTranslation();
  // Undefined when the item was deleted on a screen above this one, such as Person detail.
  const item = useAppSelector((state) => selectItemById(state, route.params.itemId));

  return (
    <Screen>
      <Header onBack={() => navigation.goBack()} />
      {item ? (
        <ItemDetail key={item.id} item={item} />
      ) : (
        <EmptyState icon="trash-outline" title={t('itemDetail.missing')} />
      )}
    </Screen>
  );
}
