import type { ReactNode } from 'react';

import type { RootScreenProps } from '@/shared/navigation/routes';
import { Header } from '@/shared/ui/Header';
import { Screen } from '@/shared/ui/Screen';

export function ItemDetailScreen({ navigation }: RootScreenProps<'ItemDetail'>): ReactNode {
  return (
    <Screen>
      <Header onBack={() => navigation.goBack()} />
    </Screen>
  );
}
