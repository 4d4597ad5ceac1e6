import type { ReactNode } from 'react';
import { View } from 'react-native';

import { defineStyles, useStyles } from '@/shared/theme/useStyles';
import { Avatar } from '@/shared/ui/Avatar';
import { ListRow } from '@/shared/ui/ListRow';
import { Text } from '@/shared/ui/Text';

interface PickerRowProps {
  displayName: string;
  /** Defaults to `displayName`. */
  title?: string;
  detail: string | null;
  onPress: () => void;
}

export function PickerRow({
  displayName,
  title = displayName,
  detail,
  onPress,
}: PickerRowProps): ReactNode {
  const styles = useStyles(createStyles);
  return (
    <ListRow
      testID="person-row"
      aria-label={detail === null ? title : `${title}, ${detail}`}
      leading={<Avatar name={displayName} />}
      isCompact
      onPress={onPress}
    >
      <View style={styles.text}>
        <Text variant="rowTitle" style={styles.wrapping}>
          {title}
        </Text>
        {detail !== null && (
          <Text variant="caption" color="textMuted" style={styles.wrapping}>
            {detail}
          </Text>
        )}
      </View>
    </ListRow>
  );
}

const createStyles = defineStyles(({ spacing }) => ({
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  wrapping: { maxWidth: '100%' },
}));
