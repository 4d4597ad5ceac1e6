import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { defineStyles, useStyles } from '@/shared/theme/useStyles';

import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { useScrollPadding } from '../useScrollPadding';

import { Overlay } from './Overlay';

// The header does not scroll, so a long name in it would leave no height for the content.
const MAX_TITLE_LINE_COUNT = 3;

interface SheetProps {
  title: string;
  onDismiss: () => void;
  /** Fills the screen's height and leaves scrolling and gutters to `children`, such as a `List`. */
  isTall?: boolean;
  /** Controls that stay visible below the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A bottom sheet that is open while it is mounted. */
export function Sheet({
  title,
  onDismiss,
  isTall = false,
  footer,
  children,
}: SheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const padding = useScrollPadding();
  const hasFooter = footer !== undefined;

  return (
    <Overlay
      label={title}
      position="bottom"
      onDismiss={onDismiss}
      style={[styles.sheet, isTall && styles.tall]}
    >
      <View style={styles.header}>
        <Text
          role="heading"
          variant="heading"
          numberOfLines={MAX_TITLE_LINE_COUNT}
          style={styles.title}
        >
          {title}
        </Text>
        <IconButton
          icon="close-outline"
          label={t('ui.close')}
          variant="plain"
          onPress={onDismiss}
        />
      </View>
      {isTall ? (
        children
      ) : (
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, padding, hasFooter && styles.contentAboveFooter]}
        >
          {children}
        </ScrollView>
      )}
      {hasFooter && <View style={[styles.footer, padding]}>{footer}</View>}
    </Overlay>
  );
}

const createStyles = defineStyles(({ radii, sizes, spacing }) => ({
  sheet: {
    maxWidth: sizes.sheetMaxWidth,
    borderTopStartRadius: radii.summary,
    borderTopEndRadius: radii.summary,
  },
  tall: { flexGrow: 1, flexBasis: 0 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: spacing.gutter,
    paddingEnd: spacing.xs,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  title: { flex: 1 },
  content: { gap: spacing.md },
  contentAboveFooter: { paddingBottom: spacing.sm },
  footer: { gap: spacing.sm, paddingTop: spacing.sm },
}));
