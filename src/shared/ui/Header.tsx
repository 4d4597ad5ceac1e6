import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { defineStyles, useStyles } from '@/shared/theme/useStyles';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface HeaderProps {
  title?: string;
  /** Shows a Back button. */
  onBack?: () => void;
  /** Shows a Close button. */
  onClose?: () => void;
  /** Controls aligned to the end. */
  children?: ReactNode;
}

export function Header({ title, onBack, onClose, children }: HeaderProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const isTopLevel = onBack === undefined && onClose === undefined;

  return (
    <View style={[styles.header, isTopLevel && styles.wrapping]}>
      {onBack && <IconButton icon="chevron-back-outline" label={t('ui.back')} onPress={onBack} />}
      {onClose && <IconButton icon="close-outline" label={t('ui.close')} onPress={onClose} />}
      {title !== undefined && (
        <Text role="heading" variant={isTopLevel ? 'title' : 'heading'} style={styles.title}>
          {title}
        </Text>
      )}
      <View style={[styles.actions, title === undefined && styles.actionsWithoutTitle]}>
        {children}
      </View>
    </View>
  );
}

const createStyles = defineStyles(({ sizes, spacing }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  wrapping: { flexWrap: 'wrap' },
  title: { flexShrink: 1 },
  actions: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
  actionsWithoutTitle: { flexBasis: 0 },
}));
