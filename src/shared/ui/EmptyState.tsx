import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { defineStyles, useStyles } from '@/shared/theme/useStyles';

import { Button, type ButtonProps } from './Button';
import { CategoryIcon } from './CategoryIcon';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  title: string;
  message?: string;
  /** Replaces the illustration of three category tiles. */
  icon?: IconName;
  action?: Omit<ButtonProps, 'style'>;
  /** Secondary controls below `action`. */
  children?: ReactNode;
}

/** Fills the remaining height and scrolls when its content does not fit. */
export function EmptyState({ title, message, icon, action, children }: EmptyStateProps): ReactNode {
  const styles = useStyles(createStyles);

  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      {icon ? (
        <View style={[styles.circle, styles.iconCircle]}>
          <Icon name={icon} size="xxl" color="accent" />
        </View>
      ) : (
        <View style={[styles.circle, styles.tileCircle]}>
          <CategoryIcon category="books" size="large" style={[styles.tile, styles.startTile]} />
          <CategoryIcon category="money" size="large" style={[styles.tile, styles.endTile]} />
          <CategoryIcon category="tools" size="extraLarge" style={styles.tile} />
        </View>
      )}
      <Text role="heading" variant="heading" isCentered>
        {title}
      </Text>
      {message !== undefined && (
        <Text color="textMuted" isCentered style={styles.message}>
          {message}
        </Text>
      )}
      {action && <Button {...action} style={styles.action} />}
      {children}
    </ScrollView>
  );
}

const createStyles = defineStyles(({ borderWidths, colors, radii, shadows, sizes, spacing }) => ({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xxl,
  },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.accentContainer,
  },
  iconCircle: { width: sizes.illustrationSmall, height: sizes.illustrationSmall },
  tileCircle: { width: sizes.illustration, height: sizes.illustration },
  tile: {
    position: 'absolute',
    borderWidth: borderWidths.thick,
    borderColor: colors.surface,
    boxShadow: shadows.card,
  },
  startTile: { start: -spacing.xxl, transform: [{ translateY: spacing.md }, { rotate: '-12deg' }] },
  endTile: { end: -spacing.xxl, transform: [{ translateY: spacing.md }, { rotate: '12deg' }] },
  message: { maxWidth: sizes.messageMaxWidth },
  action: { marginTop: spacing.lg, paddingHorizontal: spacing.xxl, borderRadius: radii.pill },
}));
