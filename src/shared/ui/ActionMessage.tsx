import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/shared/theme/colors';
import { useBreakpoints } from '@/shared/theme/useBreakpoints';
import { defineStyles, useStyles } from '@/shared/theme/useStyles';

import type { LabeledAction } from './Button';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ActionMessageProps {
  message: string;
  messageColor: ColorName;
  action: LabeledAction | undefined;
  actionColor: ColorName;
}

/** The content of a banner or snackbar. The action wraps below when the width is short. */
export function ActionMessage({
  message,
  messageColor,
  action,
  actionColor,
}: ActionMessageProps): ReactNode {
  const styles = useStyles(createStyles);
  const { isLargeText } = useBreakpoints();

  return (
    <View style={styles.container}>
      <Text
        variant="control"
        color={messageColor}
        style={[styles.message, isLargeText && styles.fullWidth]}
      >
        {message}
      </Text>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Text variant="controlStrong" color={actionColor} isCentered>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const createStyles = defineStyles(({ sizes, spacing }) => ({
  container: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
  },
  message: { flexGrow: 1, flexBasis: '50%', paddingVertical: spacing.md },
  fullWidth: { flexBasis: '100%' },
  action: {
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
  },
}));
