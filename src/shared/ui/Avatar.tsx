import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { getInitials } from '@/domain/personName';
import { TINT_NAMES, type TintName } from '@/shared/theme/colors';
import { defineStyles, useStyles } from '@/shared/theme/useStyles';
import { useTheme } from '@/shared/theme/useTheme';

import { Text } from './Text';

const TEXT_VARIANTS = { small: 'badge', regular: 'rowTitle', large: 'headline' } as const;
const HASH_MULTIPLIER = 31;

interface AvatarProps {
  /** Also selects the tint, so a contact keeps its tint once it is saved. */
  name: string;
  size?: keyof typeof TEXT_VARIANTS;
}

export const Avatar = memo(function Avatar({ name, size = 'regular' }: AvatarProps): ReactNode {
  const { tints } = useTheme();
  const styles = useStyles(createStyles);
  const tint = tints[getTintName(name)];
  const [firstWord = name] = name.split(' ');

  return (
    <View aria-hidden style={[styles.avatar, styles[size], { backgroundColor: tint.background }]}>
      <Text
        variant={TEXT_VARIANTS[size]}
        allowFontScaling={false}
        style={{ color: tint.foreground }}
      >
        {getInitials(size === 'small' ? firstWord : name)}
      </Text>
    </View>
  );
});

function getTintName(name: string): TintName {
  const nameHash = Array.from(name).reduce(
    (hash, character) => (hash * HASH_MULTIPLIER + character.charCodeAt(0)) >>> 0,
    0,
  );
  return TINT_NAMES[nameHash % TINT_NAMES.length] ?? TINT_NAMES[0];
}

const createStyles = defineStyles(({ radii, sizes }) => ({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  small: { width: sizes.avatarSmall, height: sizes.avatarSmall },
  regular: { width: sizes.thumbnail, height: sizes.thumbnail },
  large: { width: sizes.thumbnailLarge, height: sizes.thumbnailLarge },
}));
