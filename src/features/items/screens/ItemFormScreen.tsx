import type { ReactNode } from 'react';

import type { RootScreenProps } from '@/shared/navigation/routes';
import { Header } from '@/shared/ui/Header';
import { Screen } from '@/shared/ui/Screen';

export function ItemFormScreen({ navigation }: RootScreenProps<'ItemForm'>): ReactNode {
  return (
    <Screen>
      <Header onClose={() => navigation.goBack()} />
    </Screen>
  );
}
