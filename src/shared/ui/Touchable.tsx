import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { defineStyles, useStyles } from '@/shared/theme/useStyles';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** The pressed state: `opacity` suits buttons, and `highlight` suits rows. */
  feedback?: 'opacity' | 'highlight';
  style?: StyleProp<ViewStyle>;
}

/** A `Pressable` with the button role and the theme's pressed and disabled states. */
export function Touchable({
  feedback = 'opacity',
  style,
  ...pressableProps
}: TouchableProps): ReactNode {
  const styles = useStyles(createStyles);

  return (
    <Pressable
      role="button"
      {...pressableProps}
      style={({ pressed }) => [
        style,
        pressed && styles[feedback],
        pressableProps.disabled && styles.disabled,
      ]}
    />
  );
}

const createStyles = defineStyles(({ colors, opacities }) => ({
  opacity: { opacity: opacities.pressed },
  highlight: { backgroundColor: colors.surfaceVariant },
  disabled: { opacity: opacities.disabled },
}));
