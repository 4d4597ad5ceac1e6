import type { Direction } from '@/domain/item';
import type { ColorName } from '@/shared/theme/colors';

import type { IconName } from './Icon';

interface DirectionStyle {
  icon: IconName;
  color: ColorName;
  containerColor: ColorName;
  /** A `Button` variant and a `SegmentedControl` fill. */
  fill: 'primary' | 'borrowed';
}

export const DIRECTION_STYLES: Record<Direction, DirectionStyle> = {
  lent: {
    icon: 'arrow-up-outline',
    color: 'lent',
    containerColor: 'lentContainer',
    fill: 'primary',
  },
  borrowed: {
    icon: 'arrow-down-outline',
    color: 'borrowed',
    containerColor: 'borrowedContainer',
    fill: 'borrowed',
  },
};
