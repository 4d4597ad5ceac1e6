import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from './Card';
import { SectionHeader } from './SectionHeader';

interface RowGroupProps {
  title?: string;
  /** `GroupedRow` and `SwitchRow` elements, or components that render them. */
  children: ReactNode;
}

export function RowGroup({ title, children }: RowGroupProps): ReactNode {
  return (
    <View>
      {title !== undefined && <SectionHeader title={title} />}
      <Card isPadded={false}>{children}</Card>
    </View>
  );
}
