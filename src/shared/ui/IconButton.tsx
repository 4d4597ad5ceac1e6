import type { ReactNode } from 'react';

import { getSurfaceStyle } from '@/shared/theme/surface';
import { defineStyles, useStyles } from '@/shared/theme/useStyles';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const ICON_COLORS = { surface: 'text', plain: 'textMuted', media: 'onMedia' } as const;

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  /** `plain` has no background. `media` is for use over a photo or the camera preview. */
  variant?: keyof typeof ICON_COLORS;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  isDisabled = false,
}: IconButtonProps): ReactNode {
  const styles = useStyles(createStyles);

  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, variant !== 'plain' && styles[variant]]}
    >
      <Icon name={icon} size="lg" color={ICON_COLORS[variant]} />
    </Touchable>
  );
}

const createStyles = defineStyles((theme) => ({
  button: {
    width: theme.sizes.touchTarget,
    height: theme.sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radii.pill,
  },
  surface: getSurfaceStyle(theme),
  media: { backgroundColor: theme.colors.scrim },
}));
