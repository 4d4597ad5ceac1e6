import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { SIZES } from '@/shared/theme/metrics';
import { getSurfaceStyle } from '@/shared/theme/surface';
import { defineStyles, useStyles } from '@/shared/theme/useStyles';
import { Icon, type IconName } from '@/shared/ui/Icon';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';

interface ActionTileProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

export function ActionTile({ icon, label, onPress }: ActionTileProps): ReactNode {
  const styles = useStyles(createStyles);
  const { fontScale } = useWindowDimensions();

  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.tile, { flexBasis: SIZES.actionTile * fontScale }]}
    >
      <Icon name={icon} size="lg" color="accent" />
      <Text variant="badge" isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

const createStyles = defineStyles((theme) => ({
  tile: {
    ...getSurfaceStyle(theme),
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: theme.spacing.xxs,
    minHeight: theme.sizes.actionTile,
    paddingVertical: theme.spacing.sm,
    borderRadius: theme.radii.button,
  },
}));
