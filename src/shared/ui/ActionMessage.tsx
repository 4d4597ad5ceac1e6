import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/shared/theme/colors';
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

/** The content of a banner or snackbar. An action that needs over half the width wraps below. */
export function ActionMessage({
  message,
  messageColor,
  action,
  actionColor,
}: ActionMessageProps): ReactNode {
  const styles = useStyles(createStyles);

  return (
    <View style={styles.container}>
      <Text variant="control" color={messageColor} style={styles.message}>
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
  action: {
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
  },
}));
