import type { ReactNode } from 'react';

import type { RootScreenProps } from '@/shared/navigation/routes';
import { Header } from '@/shared/ui/Header';
import { Screen } from '@/shared/ui/Screen';

export function PersonPickerScreen({ navigation }: RootScreenProps<'PersonPicker'>): ReactNode {
  return (
    <Screen>
      <Header onBack={() => navigation.goBack()} />
    </Screen>
  );
}
