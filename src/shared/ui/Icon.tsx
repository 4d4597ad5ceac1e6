import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, type ReactNode } from 'react';

import type { ColorName, TintName } from '@/shared/theme/colors';
import type { Theme } from '@/shared/theme/theme';
import { useTheme } from '@/shared/theme/useTheme';

export type IconName = Extract<keyof typeof Ionicons.glyphMap, `${string}-outline`>;

export const ICON_FONT_ASSETS = Ionicons.font;

interface IconProps {
  name: IconName;
  size?: keyof Theme['iconSizes'];
  color?: ColorName;
  /** Takes precedence over `color`. */
  tint?: TintName;
}

export const Icon = memo(function Icon({
  name,
  size = 'md',
  color = 'text',
  tint,
}: IconProps): ReactNode {
  const { colors, iconSizes, tints } = useTheme();

  return (
    <Ionicons
      aria-hidden
      name={name}
      size={iconSizes[size]}
      color={tint ? tints[tint].foreground : colors[color]}
    />
  );
});
