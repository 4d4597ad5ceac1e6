import type { ReactNode } from 'react';

import { SIZES, SPACING } from '@/shared/theme/metrics';
import { defineStyles, useStyles } from '@/shared/theme/useStyles';

import type { LabeledAction } from './Button';
import { Icon } from './Icon';
import { useSnackbarOffset } from './snackbar/useSnackbarOffset';
import { Touchable } from './Touchable';

/** The distance from the bottom of the screen's content to the top of the button. */
export const ADD_BUTTON_OFFSET = SIZES.addButton + SPACING.gutter;

export function AddButton({ label, onPress }: LabeledAction): ReactNode {
  const styles = useStyles(createStyles);
  useSnackbarOffset(ADD_BUTTON_OFFSET);

  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <Icon name="add-outline" size="xl" color="onAccent" />
    </Touchable>
  );
}

const createStyles = defineStyles(({ colors, radii, shadows, sizes, spacing }) => ({
  button: {
    position: 'absolute',
    end: spacing.gutter,
    bottom: spacing.gutter,
    width: sizes.addButton,
    height: sizes.addButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
    boxShadow: shadows.floating,
  },
}));
