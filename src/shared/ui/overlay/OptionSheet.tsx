import type { ReactNode } from 'react';
import { View } from 'react-native';

import { defineStyles, useStyles } from '@/shared/theme/useStyles';

import { GroupedRow, type GroupedRowProps } from '../GroupedRow';
import { Icon } from '../Icon';

import { Sheet } from './Sheet';

interface Option<Value> extends Pick<
  GroupedRowProps,
  'label' | 'description' | 'icon' | 'color' | 'isDisabled'
> {
  value: Value;
}

export interface OptionSheetRequest<Value> {
  title: string;
  options: readonly Option<Value>[];
  /** When defined, the options have the radio role instead of the button role. */
  selectedValue?: Value;
}

interface OptionSheetProps<Value> extends OptionSheetRequest<Value> {
  onClose: (value: Value | null) => void;
}

export function OptionSheet<Value extends string>({
  title,
  options,
  selectedValue,
  onClose,
}: OptionSheetProps<Value>): ReactNode {
  const styles = useStyles(createStyles);
  const hasSelection = selectedValue !== undefined;

  return (
    <Sheet title={title} onDismiss={() => onClose(null)}>
      <View role={hasSelection ? 'radiogroup' : undefined} style={styles.options}>
        {options.map(({ value, ...rowProps }) => (
          <GroupedRow
            key={value}
            {...rowProps}
            role={hasSelection ? 'radio' : 'button'}
            aria-checked={hasSelection ? value === selectedValue : undefined}
            accessory={
              value === selectedValue ? <Icon name="checkmark-outline" color="accent" /> : null
            }
            onPress={() => onClose(value)}
          />
        ))}
      </View>
    </Sheet>
  );
}

const createStyles = defineStyles(({ spacing }) => ({
  options: { marginHorizontal: -spacing.gutter, overflow: 'hidden' },
}));
